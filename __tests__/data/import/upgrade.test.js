import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readBatch} from '../../../data/database/imports/entries.js';
import {
  listImports,
  undoImport,
} from '../../../data/database/imports/history.js';
import {MIGRATIONS} from '../../../data/database/migrations/index.js';
import {readSermon} from '../../../data/database/sermons.js';
import {importBatch} from '../../../data/import/importBatch.js';
import {openTestLibrary} from '../../../jest/sqlite.js';

const AT = '2020-01-01T00:00:00.000Z';
const sermon = (id) =>
  `INSERT INTO sermons (id, updated_at, created_at, title, status, is_public, summary, outline, notes, manuscript)
   VALUES ('${id}', '${AT}', '${AT}', '${id}', 'draft', 0, '', '', '', 'Words')`;
const VERSION_2 = [
  sermon('untouched'),
  sermon('edited'),
  `INSERT INTO imported_sermons VALUES ('untouched', 'old', '${AT}', '${AT} 0 0 0 0'),
     ('edited', 'old', '${AT}', 'an earlier state')`,
  `INSERT INTO local_values VALUES ('import_batch', '{"id":"waiting"}')`,
  `INSERT INTO import_entries (number, file_name, is_ticked, fingerprint, title, details)
   VALUES (0, 'a.txt', 1, '5.1', 'Ravens', '{"themes":["Rest"],"series":"Elijah","references":[]}')`,
  "INSERT INTO import_texts VALUES (0, 'He slept.')",
];

test("a version 2 library's import can still be undone, and its waiting batch imported", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'sermon-library-'));
  const file = join(folder, 'library.sqlite');
  const migrations = [MIGRATIONS[0], [...MIGRATIONS[1], ...VERSION_2]];
  await (await openTestLibrary({file, migrations})).close();
  const db = await openTestLibrary({file});

  expect(await listImports(db)).toMatchObject([{id: 'old', sermons: 2}]);
  expect(await undoImport(db, 'old')).toMatchObject({removed: 1, kept: 1});
  await importBatch(db, await readBatch(db));
  const {id} = await db.get("SELECT id FROM sermons WHERE title = 'Ravens'");
  expect(await readSermon(db, id)).toMatchObject({
    manuscript: 'He slept.',
    series: 'Elijah',
    themes: ['Rest'],
  });
  await db.close();
  rmSync(folder, {recursive: true});
});

import {localDateAndTime, startAt} from '../../logic/engagements/localTime.js';
import {CSV_COLUMNS} from '../../logic/export/csvColumns.js';
import {JSON_LISTS, jsonHeader} from '../../logic/export/jsonFormat.js';
import {nowText} from '../database/preached.js';
import {
  eachExportPage,
  measureLongColumns,
  readExportedProfile,
} from '../database/export.js';

async function writeJson({db, account, openFile, eachPage}) {
  const file = await openFile('sermon-library', 'json', 'application/json');
  const header = jsonHeader({
    exportedAt: nowText(db),
    account,
    publicProfile: await readExportedProfile(db),
  });
  // The object is left open, and each list is added to it a page at a time.
  await file.append(JSON.stringify(header).slice(0, -1));
  for (const [kind, shape] of Object.entries(JSON_LISTS)) {
    let separator = '\n';
    await file.append(`,\n"${kind}":[`);
    await eachPage(kind, async (rows) => {
      const items = rows.map((row) => JSON.stringify(shape(row)));
      await file.append(separator + items.join(',\n'));
      separator = ',\n';
    });
    await file.append('\n]');
  }
  await file.append('}\n');
  return [await file.finish()];
}

async function writeCsv({db, openFile, eachPage}) {
  const {csvTable} = await import('../../logic/export/csvTable.js');
  const lengths = await measureLongColumns(db);
  const files = [];
  for (const [kind, columns] of Object.entries(CSV_COLUMNS)) {
    const table = csvTable(columns, lengths[kind]);
    const file = await openFile(kind, 'csv', 'text/csv');
    await file.append(table.header);
    await eachPage(kind, (rows) => file.append(table.rows(rows)));
    files.push(await file.finish());
  }
  return files;
}

/**
 * Writes the live library as 'json' or 'csv' through `createFile(name, mime)`, and
 * resolves to the finished files. `onProgress` gets the count of sermons written.
 */
export function exportLibrary({db, format, account, createFile, onProgress}) {
  const {date} = localDateAndTime(startAt(db.now()));
  let sermonsWritten = 0;
  return {json: writeJson, csv: writeCsv}[format]({
    db,
    account,
    openFile: (name, extension, mime) =>
      createFile(`${name}-${date}.${extension}`, mime),
    eachPage: (kind, write) =>
      eachExportPage(db, kind, async (rows) => {
        await write(rows);
        if (kind === 'sermons') {
          sermonsWritten += rows.length;
          onProgress?.(sermonsWritten);
        }
      }),
  });
}

import {addRows, saveRows} from './edits.js';
import {noteBeforeSwitch, readVisibility} from './profileVisibility.js';
import {selectRows} from './rows.js';
import {sql} from './sql.js';
import {listRejected} from './sync/outbox.js';
import {keepReplacedText} from './versions.js';

const readProfileRow = async (db) =>
  (
    await selectRows(
      db,
      'public_profiles',
      sql`WHERE id = ${db.ownerId} AND deleted_at IS NULL`,
    )
  )[0] ?? null;

export const readProfile = (db) =>
  db.read(async (reader) => {
    const profile = await readProfileRow(reader);
    return {
      profile,
      refusal: (await listRejected(reader)).find(
        ({table}) => table === 'public_profiles',
      )?.message,
      visibility: await readVisibility(reader, profile),
      published: await reader.all(
        'SELECT id, title, status FROM sermons WHERE is_public AND deleted_at IS NULL ORDER BY title',
      ),
    };
  });

/**
 * Saves the fields that the user touched. A first save takes the others from the
 * form as it `opened`, and they give way to a profile that this device has not pulled yet.
 */
export const saveProfile = (db, fields, opened) =>
  db.write(async (tx) => {
    if ('enabled' in fields) {
      await noteBeforeSwitch(tx, await readProfileRow(tx));
    }
    const row = {...fields, id: tx.ownerId, deleted_at: null};
    await keepReplacedText(tx, 'public_profiles', row, opened);
    const exists = await tx.get(
      sql`SELECT 1 FROM public_profiles WHERE id = ${tx.ownerId}`,
    );
    await (exists
      ? saveRows(tx, 'public_profiles', [row])
      : addRows(
          tx,
          'public_profiles',
          [{...opened, ...row}],
          Object.keys(fields),
        ));
  });

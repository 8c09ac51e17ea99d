import {settle} from '../../logic/contract/conflictRule.js';
import {textOf} from '../../logic/contract/tables.js';
import {entryOf} from './ledger.js';
import {readWrite} from './readWrite.js';

/**
 * Gives a version that the server has never held its 30 days on a deleted
 * sermon. If the sermon is purged, it returns to Recently deleted with that text,
 * or nobody could reach the version. Resolves to whether it returned.
 */
export async function shelterVersion(push, version, isSermonPurged) {
  const {ledger} = push;
  const {sermon_id: id, written_at, device_name} = version;
  ledger.reprieve(id);
  if (!isSermonPurged) {
    return false;
  }
  await ledger.load([id]);
  const held = ledger.get('sermons', id);
  if (!held.purged) {
    return false;
  }
  const row = {
    ...textOf(version),
    id,
    updated_at: written_at,
    deleted_at: written_at,
  };
  const write = readWrite({table: 'sermons', row}, held, {
    id: '',
    name: device_name,
  });
  const {next} = settle(write, held, push);
  if (next) {
    ledger.put(entryOf('sermons', next));
  }
  return Boolean(next);
}

import {takePulledPage} from '../database/sync/answers.js';
import {readSyncState, withCursor} from '../database/sync/syncState.js';

/** Pulls every page. Resolves to whether that left rows to push. */
export async function pullAll({db, link, progress}) {
  let isCounted = false;
  const request = ({cursor, written}) =>
    link.pull({
      since: cursor,
      skip: written.map((range) => range.join('_')).join(),
      preview: !cursor,
      count: !isCounted,
    });

  let state = await readSyncState(db);
  let coming = request(state);
  let mustPush = false;
  while (coming) {
    const page = await coming;
    if (page.total) {
      isCounted = true;
      progress.expect(page.total);
    }
    // The next page travels while this one is stored. Its failure is met when its turn comes.
    coming = page.has_more
      ? request(withCursor(state, page.last_pulled_at))
      : null;
    coming?.catch(() => {});
    const taken = await takePulledPage(db, page);
    if (taken.mustRestart) {
      return true;
    }
    state = taken.state;
    mustPush ||= taken.mustPush;
    if (isCounted) {
      progress.advance(page.changes.length);
    }
  }
  return mustPush;
}

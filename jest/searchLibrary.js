import {newId} from '../logic/contract/ids.js';
import {parseReferences} from '../logic/scripture/index.js';
import {addSermons} from '../data/database/addSermons.js';
import {addRows} from '../data/database/edits.js';
import {findSermons} from '../data/database/search/findSermons.js';

/**
 * Adds sermons given as row fields plus `themes`, `passages` (typed text) and
 * `engagements`. Each is created a day after the one before. Resolves to their ids.
 */
export const addSearchable = (db, sermons) =>
  db.write(async (tx) => {
    const ids = await addSermons(
      tx,
      sermons.map(({passages = '', ...sermon}, index) => ({
        created_at: new Date(Date.UTC(2020, 0, 1 + index, 12)).toISOString(),
        references: parseReferences(passages),
        ...sermon,
      })),
    );
    await addRows(
      tx,
      'engagements',
      sermons.flatMap(({engagements = []}, index) =>
        engagements.map((engagement) => ({
          id: newId(),
          sermon_id: ids[index],
          church: 'Trinity',
          ...engagement,
        })),
      ),
    );
    return ids;
  });

/** The rows of each page of a search. */
export async function allPages(db, search) {
  const pages = [];
  let after = null;
  do {
    const page = await findSermons(db, {...search, after});
    pages.push(page.rows);
    after = page.next;
  } while (after);
  return pages;
}

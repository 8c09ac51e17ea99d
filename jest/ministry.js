import {addSermons} from '../data/database/addSermons.js';
import {addEngagement} from '../data/database/engagements.js';
import {parseReferences} from '../logic/scripture/index.js';

/** Adds a sermon whose references are typed as `scripture`, and resolves to its id. */
export async function putSermon(db, {scripture = '', ...sermon}) {
  const [id] = await db.write((tx) =>
    addSermons(tx, [{references: parseReferences(scripture), ...sermon}]),
  );
  return id;
}

/** Adds an engagement at `when`: a date, which means 10:00 UTC, or a full time. */
export const putEngagement = (db, when, fields) =>
  addEngagement(db, {
    starts_at: new Date(
      when.includes('T') ? when : `${when}T10:00Z`,
    ).toISOString(),
    church: 'St Mary’s',
    location: 'Leeds',
    ...fields,
  });

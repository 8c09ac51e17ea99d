// These cover Statistics and an export's plan, in the order in which each is read.
// A query uses an indexed expression only if it repeats it, so they are exported.

/** SQL for the year of `time` at a UTC `offset`. Only the days around New Year need the sum. */
export const yearAt = (time, offset) =>
  `CAST(CASE WHEN substr(${time}, 6, 5) IN ('12-31', '01-01')
  THEN datetime(${time}, ${offset} || ' minutes') ELSE ${time} END AS INTEGER)`;

/** The year where an engagement took place. */
export const LOCAL_YEAR = yearAt('starts_at', 'utc_offset_minutes');

// None is partial: SQLite would scan such an index for any query on live rows, and
// then look each row up.
export default [
  `CREATE INDEX engagements_by_year ON engagements
    (${LOCAL_YEAR}, sermon_id, starts_at, utc_offset_minutes, deleted_at)`,
  `CREATE INDEX engagements_to_add_up ON engagements
    (${LOCAL_YEAR}, currency, paid, honorarium_minor, starts_at, utc_offset_minutes, deleted_at)`,
  `CREATE INDEX engagements_by_occasion ON engagements (occasion, deleted_at)`,
  `CREATE INDEX sermons_by_occasion ON sermons (occasion, deleted_at)`,
  `CREATE INDEX sermons_by_creation ON sermons (created_at, id,
    octet_length(outline), octet_length(notes), octet_length(manuscript), deleted_at)`,
];

import {sql} from 'kysely';

/** The quota counted only a row's JSON. It now counts its history, keys and page too. */
export async function up(db) {
  const size = sql`(records.bytes + octet_length(records.lineage))`;
  await sql`
    update record_totals set bytes = (
      select coalesce(sum(${size} + case when ${size} < 8192 then ${size} else 8192 end + 1024), 0)
      from records where records.owner_id = record_totals.owner_id
    )`.execute(db);
}

const BATCH = 500;
const NEVER = new Date(0).toISOString();

/** Until now the last write to a row had set every field. */
function byField({device_name, base, epoch, history}) {
  const {at, by} = history.at(-1);
  const mark = {at, stored: at, by: device_name, epoch};
  return {
    marks: {'*': {...mark, device: by ?? undefined, base: base ?? NEVER}},
    recent: [],
    replaced: [],
    versions: [],
  };
}

export async function up(db) {
  const key = ['owner_id', 'row_id', 'table_name'];
  let last = ['', '', ''];
  while (last) {
    const records = await db
      .selectFrom('records')
      .select([...key, 'lineage'])
      .where((eb) => eb(eb.refTuple(...key), '>', eb.tuple(...last)))
      .orderBy('owner_id')
      .orderBy('row_id')
      .orderBy('table_name')
      .limit(BATCH)
      .execute();
    for (const {lineage, ...address} of records) {
      await db
        .updateTable('records')
        .set({lineage: JSON.stringify(byField(JSON.parse(lineage)))})
        .where((eb) => eb.and(address))
        .execute();
    }
    last = records.length > 0 && key.map((name) => records.at(-1)[name]);
  }
}

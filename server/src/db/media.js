export const addMedia = (db, row) => db.insertInto('media').values(row).execute();

export const findMedia = (db, key) =>
  db.selectFrom('media').selectAll().where('key', '=', key).executeTakeFirst();

export async function mediaKeysOf(db, projectId) {
  const rows = await db
    .selectFrom('media')
    .select('key')
    .where('projectId', '=', projectId)
    .execute();
  return rows.map(({ key }) => key);
}

const PUBLIC_COLUMNS = ['id', 'projectId', 'email', 'role', 'invitedBy', 'createdAt', 'expiresAt'];

export const addInvite = (db, row) => db.insertInto('invites').values(row).execute();

/** The invites that match and have not expired, oldest first. */
export const openInvites = (db, match, now) =>
  db
    .selectFrom('invites')
    .select(PUBLIC_COLUMNS)
    .where((eb) => eb.and(match))
    .where('expiresAt', '>', now)
    .orderBy('createdAt')
    .execute();

/** Answers how many there were. */
export async function deleteInvites(db, match) {
  const result = await db
    .deleteFrom('invites')
    .where((eb) => eb.and(match))
    .executeTakeFirst();
  return Number(result.numDeletedRows);
}

// Credentials, sign-ins and mailed tokens. None of these is a synced record.

export const findCredentials = (db, match) =>
  db
    .selectFrom('credentials')
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();

/** Answers false if the address already has an account. */
export async function addCredentials(db, row) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('credentials')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

export const setPasswordHash = (db, userId, passwordHash) =>
  db.updateTable('credentials').set({ passwordHash }).where('userId', '=', userId).execute();

export const addSignIn = (db, row) => db.insertInto('signIns').values(row).execute();

/** The sign-in, with its user's live `role` in the project if one is named. */
export function findSignIn(db, id, projectId) {
  const role = (eb) =>
    eb
      .selectFrom('membership')
      .select('role')
      .whereRef('membership.id', '=', 'signIns.userId')
      .where('membership.scopeId', '=', projectId)
      .where('membership.deletedAt', 'is', null)
      .as('role');
  return db
    .selectFrom('signIns')
    .selectAll()
    .$if(Boolean(projectId), (query) => query.select(role))
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Changes a sign-in unless another request has rotated it since it was read. */
export const updateSignIn = (db, { id, generation }, values) =>
  db
    .updateTable('signIns')
    .set(values)
    .where('id', '=', id)
    .where('generation', '=', generation)
    .execute();

export const deleteSignIn = (db, id) => db.deleteFrom('signIns').where('id', '=', id).execute();

export const deleteSignInsOf = (db, userId, exceptId = '') =>
  db.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', exceptId).execute();

export const addMailToken = (db, row) => db.insertInto('mailTokens').values(row).execute();

/** Spends a token and answers it, or undefined if it is unknown, used or expired. */
export const takeMailToken = (db, { hash, purpose, now }) =>
  db
    .deleteFrom('mailTokens')
    .where('hash', '=', hash)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();

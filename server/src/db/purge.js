import { FORMER_MEMBER, typesOfScope } from '@startup-workspace/domain';

const remove = (trx, table, column, value) =>
  trx.deleteFrom(table).where(column, '=', value).execute();

export async function eraseScope(trx, kind, id) {
  for (const table of [...typesOfScope(kind), 'activity', 'devices', 'idempotencyKeys'])
    await remove(trx, table, 'scopeId', id);
  for (const table of ['invites', 'media']) await remove(trx, table, 'projectId', id);
  await remove(trx, 'scopes', 'id', id);
}

export async function eraseIdentity(trx, { id, email }) {
  for (const table of ['credentials', 'signIns', 'devices', 'idempotencyKeys'])
    await remove(trx, table, 'userId', id);
  for (const table of ['mailTokens', 'invites']) await remove(trx, table, 'email', email);
}

/** Events about a membership carry the member's name. */
export const unnameInActivity = (trx, projectId, userId) =>
  trx
    .updateTable('activity')
    .set({ label: FORMER_MEMBER })
    .where('scopeId', '=', projectId)
    .where('targetId', '=', userId)
    .execute();

/** Every project that the user is or was in. */
export async function projectIdsOf(db, userId) {
  const rows = await db
    .selectFrom('membership')
    .select('scopeId')
    .where('id', '=', userId)
    .execute();
  return rows.map(({ scopeId }) => scopeId);
}

/** The ids of a type's records whose `column` holds a time up to `before`. */
export async function idsDueBy(db, type, column, before) {
  const rows = await db.selectFrom(type).select('id').where(column, '<=', before).execute();
  return rows.map(({ id }) => id);
}

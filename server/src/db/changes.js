import { typesOfScope } from '@startup-workspace/domain';
import { toRecord, toSyncedRecord } from './rows.js';

const CHANGES_PER_PAGE = 2000;

/** The scope's latest change number, with the server's epoch. */
export function readHead(db, scopeId) {
  return db
    .selectFrom('scopes')
    .select(['head', 'snapshotsThrough'])
    .select(db.selectFrom('settings').select('value').where('name', '=', 'epoch').as('epoch'))
    .where('id', '=', scopeId)
    .executeTakeFirstOrThrow();
}

/**
 * The records whose latest change is after `since` and at most `head`, by type. A record that
 * changes during the read moves past `head`, so the next read brings it. `through` is where a full
 * page stopped. A device needs field times only to compare its records with a restored server's.
 */
export async function readChanges(db, { kind, id: scopeId }, since, head, { withFieldTimes }) {
  let through = head;
  const rowsByType = [];
  for (const type of typesOfScope(kind)) {
    const rows = await db
      .selectFrom(type)
      .selectAll()
      .where('scopeId', '=', scopeId)
      .where('changeNo', '>', since)
      .where('changeNo', '<=', through)
      .orderBy('changeNo')
      .limit(CHANGES_PER_PAGE)
      .execute();
    if (rows.length === CHANGES_PER_PAGE) through = rows.at(-1).changeNo;
    rowsByType.push([type, rows]);
  }

  const records = {};
  for (const [type, rows] of rowsByType) {
    const inPage = rows.filter((row) => row.changeNo <= through);
    if (inPage.length > 0)
      records[type] = inPage.map((row) => (withFieldTimes ? toRecord : toSyncedRecord)(type, row));
  }
  return { records, through };
}

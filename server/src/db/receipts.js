// What the server remembers so that a write sent again is not applied again.
import { NEW_DEVICE } from '@startup-workspace/domain';

const whereAll = (query, key) => query.where((eb) => eb.and(key));

/** How far a device's queue has been applied in a scope, and which of its last writes were refused. */
export async function readDevice(trx, key) {
  const row = await whereAll(trx.selectFrom('devices').selectAll(), key).executeTakeFirst();
  if (!row) return NEW_DEVICE;
  return {
    lastSeq: row.lastSeq,
    lastEditedAt: row.lastEditedAt,
    refusals: JSON.parse(row.refusals),
  };
}

export function storeDevice(trx, key, device) {
  const state = { ...device, refusals: JSON.stringify(device.refusals) };
  return trx
    .insertInto('devices')
    .values({ ...key, ...state })
    .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet(state))
    .execute();
}

export const readIdempotencyKey = (trx, key) =>
  whereAll(trx.selectFrom('idempotencyKeys').selectAll(), key).executeTakeFirst();

export const storeIdempotencyKey = (trx, row) =>
  trx.insertInto('idempotencyKeys').values(row).execute();

import { isLive, touched } from '@startup-workspace/domain';
import { findRecord, liveRecords } from '../db/records.js';
import { publicFields } from '../db/rows.js';
import { inScope, projectScope } from './transaction.js';

export async function readProfile(db, userId) {
  return publicFields('profile', await findRecord(db, 'profile', userId, userId));
}

/** Copies the user's name and any deletion request to their memberships. It is safe to repeat, so a retry finishes the job. */
export async function spreadProfile(context, userId) {
  for (const { id } of await liveRecords(context.db, 'projectListing', userId)) {
    await inScope(context, projectScope(id), async (store) => {
      const { displayName, deletionRequestedAt: leavingAt } = await readProfile(store.trx, userId);
      const membership = await store.get('membership', userId);
      if (
        isLive(membership) &&
        (membership.displayName !== displayName || membership.leavingAt !== leavingAt)
      ) {
        store.save('membership', touched(membership, { displayName, leavingAt }, context.nowIso()));
      }
    });
  }
}

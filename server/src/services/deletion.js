import { isSoleOwner, Refusal, touched } from '@startup-workspace/domain';
import { deleteSignInsOf } from '../db/identity.js';
import { liveRecords } from '../db/records.js';
import { spreadProfile } from './profiles.js';
import { accountScope, inScope } from './transaction.js';

/** The projects that would go with the account, each with the `members` who could take it over. */
export async function soleOwnerProjects({ db }, userId) {
  const projects = [];
  for (const { id, name } of await liveRecords(db, 'projectListing', userId)) {
    const memberships = await liveRecords(db, 'membership', id);
    if (!isSoleOwner(memberships, userId)) continue;
    const heirs = memberships.filter((member) => member.id !== userId && !member.leavingAt);
    projects.push({
      id,
      name,
      members: heirs.map((member) => ({ id: member.id, displayName: member.displayName })),
    });
  }
  return projects;
}

async function setRequested(context, userId, isRequested) {
  const at = context.nowIso();
  await inScope(context, accountScope(userId), async (account) => {
    const profile = await account.get('profile', userId);
    // Asking again does not put the purge off.
    const deletionRequestedAt = isRequested ? (profile.deletionRequestedAt ?? at) : null;
    account.save('profile', touched(profile, { deletionRequestedAt }, at));
    account.log({
      actorId: userId,
      verb: isRequested ? 'created' : 'deleted',
      targetType: 'deletionRequest',
      targetId: userId,
      at,
    });
    if (isRequested) await deleteSignInsOf(account.trx, userId);
  });
  await spreadProfile(context, userId);
}

export async function requestDeletion(context, userId, isConfirmed) {
  const names = isConfirmed
    ? []
    : (await soleOwnerProjects(context, userId)).map(({ name }) => name);
  if (names.length > 0) {
    throw new Refusal(
      'rule',
      `These projects have no other owner and would be deleted too: ${names.join(', ')}. Confirm, or hand them over first.`,
    );
  }
  await setRequested(context, userId, true);
}

export const cancelDeletion = (context, userId) => setRequested(context, userId, false);

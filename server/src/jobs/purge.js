import {
  deleteWrite,
  FORMER_MEMBER,
  isLive,
  PURGE_AFTER_DAYS,
  touched,
} from '@startup-workspace/domain';
import { mediaKeysOf } from '../db/media.js';
import {
  eraseIdentity,
  eraseScope,
  idsDueBy,
  projectIdsOf,
  unnameInActivity,
} from '../db/purge.js';
import { removeMediaFiles } from '../services/media.js';
import { readProfile } from '../services/profiles.js';
import { DAY_MS, MINUTE_MS } from '../services/tokens.js';
import { accountScope, inScope, projectScope } from '../services/transaction.js';
import { performWrite } from '../services/writes.js';

const EVERY_MS = 60 * MINUTE_MS;

// Files go first: if this is cut short, the rows still say what is left to do.
async function eraseProject(context, projectId) {
  await removeMediaFiles(context, await mediaKeysOf(context.db, projectId));
  await inScope(context, projectScope(projectId), ({ trx }) =>
    eraseScope(trx, 'project', projectId),
  );
}

/** Takes the user out of a project and out of its history. Answers whether the project ends with that. */
function depart(context, projectId, userId) {
  return inScope(context, projectScope(projectId), async (store) => {
    const members = await store.where('membership');
    if (members.some(({ id }) => id === userId)) {
      const hasOtherOwner = members.some(({ id, role }) => id !== userId && role === 'owner');
      const write = hasOtherOwner
        ? deleteWrite('membership', userId)
        : deleteWrite('project', projectId);
      await performWrite(context, store, userId, write, context.now());
    }
    const nameless = { displayName: FORMER_MEMBER, email: '' };
    store.save(
      'membership',
      touched(await store.get('membership', userId), nameless, context.nowIso()),
    );
    await store.storeEvents();
    await unnameInActivity(store.trx, projectId, userId);
    return !isLive(await store.get('project', projectId));
  });
}

async function eraseAccount(context, userId) {
  const profile = await readProfile(context.db, userId);
  for (const projectId of await projectIdsOf(context.db, userId)) {
    if (await depart(context, projectId, userId)) await eraseProject(context, projectId);
  }
  await inScope(context, accountScope(userId), async ({ trx }) => {
    await eraseIdentity(trx, profile);
    await eraseScope(trx, 'account', userId);
  });
}

/** Erases the accounts and the projects whose deletion was asked for 21 days ago. */
export async function purge(context) {
  const due = new Date(context.now() - PURGE_AFTER_DAYS * DAY_MS).toISOString();
  for (const userId of await idsDueBy(context.db, 'profile', 'deletionRequestedAt', due))
    await eraseAccount(context, userId);
  for (const projectId of await idsDueBy(context.db, 'project', 'deletedAt', due))
    await eraseProject(context, projectId);
}

/** Purges at start and then every hour. */
export function schedulePurge(app) {
  let running;
  const run = () =>
    (running = purge(app.context).catch(({ stack }) => app.log.error({ stack }, 'Purge failed')));
  const timer = setInterval(run, EVERY_MS).unref();
  app.addHook('onReady', async () => void run());
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}

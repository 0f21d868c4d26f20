import { readChanges, readHead } from '../db/changes.js';
import { catchUpSnapshots } from './snapshots.js';
import { todayRecords } from './insights.js';

const cursorOf = (epoch, changeNo) => `${epoch}.${changeNo}`;

/** Where a cursor points, or null if it comes from before a restore. */
function positionOf(cursor, { epoch, head }) {
  const [cursorEpoch, changeNo] = cursor.split('.');
  return cursorEpoch === epoch && Number(changeNo) <= head ? Number(changeNo) : null;
}

/**
 * What changed in a scope after the cursor `since`; everything, without one. If nothing has, it waits
 * up to `wait` seconds, and then runs `recheckAccess` before it reads again.
 */
export async function changesSince(
  context,
  scope,
  { since, wait, fieldTimes },
  { recheckAccess, onAbandon },
) {
  const { db, wakeups } = context;
  if (scope.kind === 'project') await catchUpSnapshots(context, scope.id);

  // Listening starts before the read, so a change between the two is not slept through.
  const { woken, stop } = wakeups.listen(scope.id, wait);
  onAbandon(stop);
  try {
    let state = await readHead(db, scope.id);
    const position = since ? positionOf(since, state) : 0;
    if (position === state.head && wait > 0) {
      await woken;
      await recheckAccess();
      state = await readHead(db, scope.id);
    }
    const { records, through } =
      position === state.head
        ? { records: {}, through: position }
        : await readChanges(db, scope, position ?? 0, state.head, {
            withFieldTimes: Boolean(fieldTimes) || position === null,
          });
    return {
      records,
      cursor: cursorOf(state.epoch, through),
      more: through < state.head,
      reset: position === null,
    };
  } finally {
    stop();
  }
}

/** A first page with what Today and the score need. Its cursor then leads through the whole project. */
export async function firstChanges(context, projectId, userId) {
  const { epoch } = await readHead(context.db, projectId);
  const records = await todayRecords(context, projectId, userId);
  return { records, cursor: cursorOf(epoch, 0), more: true, reset: false };
}

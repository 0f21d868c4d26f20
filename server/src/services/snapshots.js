// Nothing changes between writes, so a past day's score can be worked out later, as long as that
// happens before the next write. Every write and every read of the history first closes the days
// that have ended. No timer is needed, and days on which the server was down get their snapshot too.
import {
  addDays,
  computeScore,
  daysBetween,
  daysEnding,
  HISTORY_DAYS,
  laterOf,
  newRecord,
} from '@startup-workspace/domain';
import { readHead } from '../db/changes.js';
import { scoreFacts } from '../db/facts.js';
import { findRecord } from '../db/records.js';
import { inScope, projectScope } from './transaction.js';
import { calendarIn } from './zones.js';

/** Stores a snapshot for each day before `day` that has none. */
export async function closeDaysBefore(store, day, { today, dayOf }, at) {
  const lastDay = addDays(day, -1);
  store.snapshotsThrough ??= lastDay;
  const closed = laterOf(store.snapshotsThrough, addDays(today, -HISTORY_DAYS - 1));
  if (lastDay <= closed) return;

  await store.storeRecords();
  const days = daysEnding(lastDay, daysBetween(closed, lastDay));
  const facts = await scoreFacts(store.trx, store.id, days[0], lastDay);
  for (const date of days) {
    const { total, components } = computeScore(facts, { today: date, dayOf });
    store.save('scoreSnapshot', newRecord(date, { date, total, components }, at));
  }
  store.snapshotsThrough = lastDay;
}

export async function projectCalendar({ db, now }, projectId) {
  const { timeZone } = await findRecord(db, 'project', projectId, projectId);
  return calendarIn(timeZone, now());
}

/** Closes the days that have ended, and answers the project's calendar. */
export async function catchUpSnapshots(context, projectId) {
  const calendar = await projectCalendar(context, projectId);
  const { snapshotsThrough } = await readHead(context.db, projectId);
  if (snapshotsThrough < addDays(calendar.today, -1)) {
    await inScope(context, projectScope(projectId), (store) =>
      closeDaysBefore(store, calendar.today, calendar, context.nowIso()),
    );
  }
  return calendar;
}

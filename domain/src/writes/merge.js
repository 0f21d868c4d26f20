// Last write wins per field, by when the edit was made. `fieldTimes` holds the time of each field's
// winning edit. A field that was never edited has none, so any edit beats the created value.
import { earlierOf, laterOf } from '../ordering.js';

export const newRecord = (id, fields, at) => ({ id, ...fields, createdAt: at, updatedAt: at });

export const isUntouched = (record) => record.updatedAt === record.createdAt;

/** The record with new values. `updatedAt` always ends up past `createdAt`, so it reads as touched. */
export function touched(record, values, at) {
  const justAfterCreation = new Date(Date.parse(record.createdAt) + 1).toISOString();
  const updatedAt = laterOf(laterOf(record.updatedAt, at), justAfterCreation);
  return { ...record, ...values, updatedAt };
}

export const sameValue = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** `status` and `completedOn` move together, so they share a clock. */
const clockOf = (field) => (field === 'completedOn' ? 'status' : field);

/** When a field's winning edit was made; before any time, if it was never edited. */
export const editTimeOf = (record, field) => record.fieldTimes?.[clockOf(field)] ?? '';

/** Gives an edit of `status` the completion date that goes with it. */
export function withCompletion(fields, today) {
  if (!('status' in fields)) return fields;
  return {
    ...fields,
    completedOn: fields.status === 'done' ? (fields.completedOn ?? today) : null,
  };
}

/** The part of an Undo whose fields still hold the values that it takes back. */
export function stillUndoable(record, fields, ifStill, actorId) {
  const movedOn = Object.keys(ifStill)
    .filter((field) => !sameValue(record[field], ifStill[field]))
    .map(clockOf);
  // A teammate's completion has the same values as mine, but is not mine to take back.
  if (record.completedBy && record.completedBy !== actorId) movedOn.push('status');
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) => !movedOn.includes(clockOf(field))),
  );
}

/** Merges an edit made at `at`. A tie goes to this edit, as the later arrival. */
export function mergeEdit(record, fields, at) {
  const won = {};
  const lost = {};
  const fieldTimes = { ...record.fieldTimes };
  for (const [field, value] of Object.entries(fields)) {
    if (at >= editTimeOf(record, field)) {
      won[field] = value;
      fieldTimes[clockOf(field)] = at;
    } else {
      lost[field] = value;
    }
  }
  if (record.status === 'done' && fields.status === 'done') {
    won.completedOn = earlierOf(record.completedOn, fields.completedOn);
  } else if ('completedOn' in won) {
    const isDone = (won.status ?? record.status) === 'done';
    won.completedOn = isDone ? (won.completedOn ?? record.completedOn) : null;
  }
  return { record: touched(record, { ...won, fieldTimes }, at), lost };
}

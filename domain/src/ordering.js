import { PRIORITIES } from './choices.js';

/** A comparator over keys in turn. Empty keys sort last. */
export function ascending(...keys) {
  return (left, right) => {
    for (const keyOf of keys) {
      const a = keyOf(left) ?? null;
      const b = keyOf(right) ?? null;
      if (a === b) continue;
      if (a === null) return 1;
      return b === null || a < b ? -1 : 1;
    }
    return 0;
  };
}

/** The last keys of every order, so that each device and the server agree on ties. */
export const CREATION = [(record) => record.createdAt, (record) => record.id];

export const priorityRank = (task) => PRIORITIES.indexOf(task.priority);

export const byOrder = ascending((record) => record.order, ...CREATION);

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

// Written out, since it sorts whole projects.
export const byDeadline = (a, b) =>
  compareText(a.dueDate ?? '~', b.dueDate ?? '~') ||
  (a.priority === b.priority ? 0 : priorityRank(a) - priorityRank(b)) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

export const byDueAt = ascending((followUp) => followUp.dueAt, ...CREATION);

export const laterOf = (a, b) => (a == null || b > a ? b : a);

export const earlierOf = (a, b) => (a == null || b < a ? b : a);

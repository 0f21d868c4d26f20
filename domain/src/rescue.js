// After a server is restored from a backup, a phone may hold work that the server has lost.
import { createWrite, deleteWrite, restoreWrite, updateWrite } from './actions.js';
import { can } from './permissions.js';
import { isLive, RECORD_TYPES } from './recordTypes.js';
import { sameValue } from './writes/merge.js';

/** Whether a record that a phone holds has something that the server's version lacks. */
export const isNewerThan = (held, current) =>
  current ? held.updatedAt > current.updatedAt : isLive(held);

function mayRescue(type, record, { userId, role }) {
  const { ops, permission, personal, author } = RECORD_TYPES[type];
  // Who may enter a project is for its owners to decide again, not for an old copy.
  if (type === 'membership' || ops.length === 0) return false;
  return (!permission || can(role, permission)) && (!personal || record[author] === userId);
}

function writesFor(type, held, current, { editable, fixed }, find) {
  const valuesOf = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));
  if (!current) {
    const fields = valuesOf(held, Object.keys({ ...editable, ...fixed }));
    if (fields.assigneeId && !isLive(find('membership', fields.assigneeId)))
      fields.assigneeId = null;
    return isLive(held) ? [createWrite(type, held.id, fields)] : [];
  }
  if (!isLive(held)) return held.deletion && isLive(current) ? [deleteWrite(type, held.id)] : [];

  const differing = Object.keys(editable).filter((name) => !sameValue(held[name], current[name]));
  return [
    ...(current.deletion ? [restoreWrite(type, held.id)] : []),
    ...(differing.length > 0 ? [updateWrite(type, held.id, valuesOf(held, differing))] : []),
  ];
}

/**
 * The writes that send `held` records (by type) back. `find(type, id)` gives the server's record
 * now, and `recordFields` is RECORD_FIELDS. Creates come first, so that no update has to invent
 * the successor or Interaction that is being sent back anyway.
 */
export function rescueWrites(held, find, person, recordFields) {
  const writes = Object.keys(RECORD_TYPES).flatMap((type) =>
    (held[type] ?? [])
      .filter(
        (record) => mayRescue(type, record, person) && isNewerThan(record, find(type, record.id)),
      )
      .flatMap((record) =>
        writesFor(type, record, find(type, record.id), recordFields[type], find),
      ),
  );
  const isCreate = ({ op }) => op === 'create';
  return [...writes.filter(isCreate), ...writes.filter((write) => !isCreate(write))];
}

import { pageOf } from './paging.js';

/** A page of a project's events, newest first; with `subjectId`, one record's history. */
export async function listActivity(db, projectId, { subjectId, limit, cursor }) {
  const query = db
    .selectFrom('activity')
    .selectAll()
    .where('scopeId', '=', projectId)
    .$if(Boolean(subjectId), (all) => all.where('subjectId', '=', subjectId));
  const keys = { at: 'string', changeNo: 'number' };
  const { items, nextCursor } = await pageOf(query, { keys, direction: 'desc', limit, cursor });
  const toEvent = ({ scopeId: _scope, changeNo: _number, detail, ...event }) => ({
    ...event,
    projectId,
    detail: JSON.parse(detail),
  });
  return { items: items.map(toEvent), nextCursor };
}

import { findRecord, listRecords } from '../db/records.js';
import { publicFields } from '../db/rows.js';

export const projectWithRole = (project, role) => ({ ...publicFields('project', project), role });

export async function listProjects({ db }, userId, page) {
  const { items: listings, nextCursor } = await listRecords(db, 'projectListing', userId, page);
  const items = [];
  for (const { id, role } of listings) {
    items.push(projectWithRole(await findRecord(db, 'project', id, id), role));
  }
  return { items, nextCursor };
}

import { existsSync } from 'node:fs';
import { RECORD_TYPES, typesOfScope } from '@startup-workspace/domain';
import yazl from 'yazl';
import { listActivity } from '../db/activity.js';
import { mediaKeysOf } from '../db/media.js';
import { liveRecords } from '../db/records.js';
import { publicFields } from '../db/rows.js';
import { mediaPath } from './media.js';

const EXPORT_FORMAT = 1;

async function contentsOf(db, kind, scopeId) {
  const contents = { format: EXPORT_FORMAT };
  const isWorthKeeping = (type) => RECORD_TYPES[type].ops.length > 0 || type === 'scoreSnapshot';
  for (const type of typesOfScope(kind).filter(isWorthKeeping)) {
    contents[type] = (await liveRecords(db, type, scopeId)).map((record) =>
      publicFields(type, record),
    );
  }
  contents.activity = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await listActivity(db, scopeId, { limit: 1000, cursor });
    contents.activity.push(
      ...page.items.map((event) => (kind === 'account' ? { ...event, projectId: null } : event)),
    );
    cursor = page.nextCursor;
  }
  return Buffer.from(JSON.stringify(contents, null, 1));
}

/** A ZIP archive, as a stream, of the account and of each project that the user can read. */
export async function exportAccount(context, userId) {
  const { db } = context;
  const archive = new yazl.ZipFile();
  archive.on('error', (error) => archive.outputStream.destroy(error));
  archive.addBuffer(await contentsOf(db, 'account', userId), 'account.json');
  for (const { id } of await liveRecords(db, 'projectListing', userId)) {
    archive.addBuffer(await contentsOf(db, 'project', id), `projects/${id}/project.json`);
    for (const key of await mediaKeysOf(db, id)) {
      if (existsSync(mediaPath(context, key)))
        archive.addFile(mediaPath(context, key), `projects/${id}/media/${key}.jpg`, {
          compress: false,
        });
    }
  }
  archive.end();
  return archive.outputStream;
}

// The REST routes of every record type inside a project, generated from its entry in RECORD_TYPES.
import {
  createWrite,
  deleteWrite,
  notFound,
  RECORD_TYPES,
  reorderWrite,
  restoreWrite,
  updateWrite,
  wasDeleted,
} from '@startup-workspace/domain';
import {
  FIELD_SCHEMAS,
  recordShape,
  reorderSchema,
  withoutDefault,
} from '@startup-workspace/domain/schemas';
import { z } from 'zod';
import { findRecord, listRecords } from '../db/records.js';
import { projectScope } from '../services/transaction.js';
import { submitWrite } from '../services/writes.js';
import {
  inProject,
  inProjectSchema,
  listOf,
  newIdFor,
  NO_CONTENT,
  originOf,
  pageQuery,
  writeHeaders as headers,
} from './shapes.js';

const RESOURCES = [
  { path: 'memberships', type: 'membership' },
  { path: 'milestones', type: 'milestone', filters: ['status'] },
  {
    path: 'tasks',
    type: 'task',
    filters: ['status', 'kind', 'priority', 'milestoneId', 'assigneeId', 'dueDate'],
  },
  { path: 'plan-items', type: 'planItem', filters: ['taskId', 'date'] },
  { path: 'checklist-items', type: 'checklistItem', filters: ['taskId'] },
  { path: 'contacts', type: 'contact' },
  { path: 'interactions', type: 'interaction', filters: ['contactId'] },
  { path: 'follow-ups', type: 'followUp', filters: ['contactId', 'status'] },
];

function readRoutes(app, { type, filters = [] }, collection) {
  const { db } = app.context;
  const { noun } = RECORD_TYPES[type];
  const record = inProjectSchema(type);
  const filterShape = Object.fromEntries(
    filters.map((name) => [name, withoutDefault(recordShape(type)[name]).optional()]),
  );

  app.get(
    collection,
    {
      schema: {
        summary: `List ${noun}s`,
        querystring: z.object({ ...pageQuery, ...filterShape }),
        response: { 200: listOf(record) },
      },
    },
    async ({ params: { projectId }, query }) => {
      const page = await listRecords(db, type, projectId, query);
      for (const item of page.items) item.projectId = projectId;
      return page;
    },
  );

  app.get(
    `${collection}/:id`,
    { schema: { summary: `Read one ${noun}`, response: { 200: record } } },
    async ({ params: { projectId, id } }) => {
      const found = await findRecord(db, type, projectId, id);
      if (!found) throw notFound(noun);
      if (found.deletedAt) throw wasDeleted(type);
      return inProject(type, projectId, found);
    },
  );
}

function writeRoutes(app, { type }, collection) {
  const { noun, ops, permission } = RECORD_TYPES[type];
  const routes = {
    create: {
      method: 'POST',
      url: collection,
      body: FIELD_SCHEMAS[type].create,
      status: 201,
      writeOf: ({ params, body: { id, ...fields } }, origin) =>
        createWrite(type, id ?? newIdFor(origin, params.projectId), fields),
    },
    update: {
      method: 'PATCH',
      url: `${collection}/:id`,
      body: FIELD_SCHEMAS[type].update,
      status: 200,
      writeOf: ({ params, body }) => updateWrite(type, params.id, body),
    },
    delete: {
      method: 'DELETE',
      url: `${collection}/:id`,
      status: 204,
      writeOf: ({ params }) => deleteWrite(type, params.id),
    },
    restore: {
      method: 'POST',
      url: `${collection}/:id/restore`,
      status: 200,
      writeOf: ({ params }) => restoreWrite(type, params.id),
    },
    reorder: {
      method: 'POST',
      url: `${collection}/reorder`,
      body: reorderSchema,
      status: 204,
      writeOf: ({ body }) => reorderWrite(type, body.ids),
    },
  };

  for (const op of ops) {
    const { method, url, body, status, writeOf } = routes[op];
    const response = status === 204 ? NO_CONTENT : { [status]: inProjectSchema(type) };
    // Any member may leave, so for that route the write rules alone decide.
    const mayBeLeaving = type === 'membership' && op === 'delete';
    app.route({
      method,
      url,
      schema: { summary: `${op} ${noun}`, headers, ...(body && { body }), response },
      config: mayBeLeaving ? {} : { permission },
      async handler(request, reply) {
        const { projectId } = request.params;
        const origin = originOf(request);
        const write = writeOf(request, origin);
        const record = await submitWrite(app.context, projectScope(projectId), origin, write);
        return reply
          .code(status)
          .send(status === 204 ? undefined : inProject(type, projectId, record));
      },
    });
  }
}

export function resourceRoutes(app) {
  for (const resource of RESOURCES) {
    const collection = `/projects/:projectId/${resource.path}`;
    readRoutes(app, resource, collection);
    writeRoutes(app, resource, collection);
  }
}

import { createWrite, deleteWrite, updateWrite } from '@startup-workspace/domain';
import { FIELD_SCHEMAS } from '@startup-workspace/domain/schemas';
import { z } from 'zod';
import { findRecord } from '../db/records.js';
import { listProjects, projectWithRole } from '../services/projects.js';
import { projectScope } from '../services/transaction.js';
import { submitWrite } from '../services/writes.js';
import {
  listOf,
  newIdFor,
  NO_CONTENT,
  originOf,
  pageQuery,
  projectSchema,
  writeHeaders as headers,
} from './shapes.js';

export function projectRoutes(app) {
  const { context } = app;
  const config = { permission: 'project.manage' };
  const submit = (request, write) =>
    submitWrite(context, projectScope(write.id), originOf(request), write);

  app.get(
    '/projects',
    {
      schema: {
        summary: 'List my projects',
        querystring: z.object(pageQuery),
        response: { 200: listOf(projectSchema) },
      },
    },
    ({ signIn, query }) => listProjects(context, signIn.userId, query),
  );

  app.post(
    '/projects',
    {
      schema: {
        summary: 'Create a project',
        headers,
        body: FIELD_SCHEMAS.project.create,
        response: { 201: projectSchema },
      },
    },
    async (request, reply) => {
      const { id = newIdFor(originOf(request)), ...fields } = request.body;
      const project = await submit(request, createWrite('project', id, fields));
      return reply.code(201).send(projectWithRole(project, 'owner'));
    },
  );

  app.get(
    '/projects/:projectId',
    { schema: { summary: 'Read a project', response: { 200: projectSchema } } },
    async ({ params: { projectId }, signIn }) =>
      projectWithRole(await findRecord(context.db, 'project', projectId, projectId), signIn.role),
  );

  app.patch(
    '/projects/:projectId',
    {
      schema: {
        summary: 'Change a project',
        headers,
        body: FIELD_SCHEMAS.project.update,
        response: { 200: projectSchema },
      },
      config,
    },
    async (request) => {
      const write = updateWrite('project', request.params.projectId, request.body);
      return projectWithRole(await submit(request, write), request.signIn.role);
    },
  );

  app.delete(
    '/projects/:projectId',
    { schema: { summary: 'Delete a project for everyone', headers, response: NO_CONTENT }, config },
    async (request, reply) => {
      await submit(request, deleteWrite('project', request.params.projectId));
      return reply.code(204).send();
    },
  );
}

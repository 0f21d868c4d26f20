import { notFound, requirePermission } from '@startup-workspace/domain';
import { fields } from '@startup-workspace/domain/schemas';
import { authenticate } from '../services/signIns.js';

const idSchema = fields.uuid('Id');

export const bearerTokenOf = (request) =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];

/**
 * Sets `request.signIn`, with the user's role if the route is under a project. A route's config
 * may name a `permission` that it needs, or set `checksAccess` to admit non-members itself.
 */
export async function guard(request) {
  const { params, routeOptions, server } = request;
  const ids = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, idSchema.safeParse(value).data]),
  );
  request.signIn = await authenticate(server.context, bearerTokenOf(request), ids.projectId);
  if (Object.values(ids).includes(undefined)) throw notFound('record');
  Object.assign(params, ids);

  const { permission, checksAccess } = routeOptions.config;
  if (!params.projectId || checksAccess) return;
  if (!request.signIn.role) throw notFound('project');
  if (permission) requirePermission(request.signIn.role, permission);
}

export function useAuthentication(app) {
  app.decorateRequest('signIn', null);
}

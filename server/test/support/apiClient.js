import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import Ajv from 'ajv/dist/2020.js';

export const PASSWORD = 'correct horse battery';

const ajv = new Ajv({ strict: false, validateFormats: false });

/** Every reply that a test sees is held to the OpenAPI document. */
function checkReply(server, method, path, { status, body }) {
  if (status >= 400)
    return assert.ok(
      body.error.code && body.error.message,
      `${method} ${path}: ${JSON.stringify(body)}`,
    );
  const { paths } = server.app.swagger();
  const template = `/api/v1${path
    .split('?')[0]
    .replace(/\/[\da-f-]{36}/, path.startsWith('/projects/') ? '/{projectId}' : '/{id}')
    .replace(/\/[\da-f-]{36}/, '/{id}')}`;
  const documented = paths[template]?.[method.toLowerCase()]?.responses[status];
  assert.ok(documented, `${method} ${template} does not document ${status}`);
  const schema = documented.content?.['application/json']?.schema;
  if (schema && status !== 204)
    assert.ok(ajv.validate(schema, body), `${method} ${template}: ${ajv.errorsText()}`);
  return undefined;
}

/** Calls the API. `send` answers the reply; the other methods insist on success and answer its body. */
export function apiClient(server, { base = '', token = () => undefined } = {}) {
  async function send(method, path, payload, headers) {
    const bearer = await token();
    const reply = await server.app.inject({
      method,
      url: `/api/v1${base}${path}`,
      payload,
      headers: { ...(bearer && { authorization: `Bearer ${bearer}` }), ...headers },
    });
    const isJson = reply.headers['content-type']?.includes('json');
    const result = {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      headers: reply.headers,
      bytes: reply.rawPayload,
    };
    checkReply(server, method, base + path, result);
    return result;
  }
  const insisting = (method) => async (path, payload, headers) => {
    const { status, body } = await send(method, path, payload, headers);
    assert.ok(status < 300, `${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  const get = insisting('GET');
  return {
    send,
    get,
    post: insisting('POST'),
    patch: insisting('PATCH'),
    delete: insisting('DELETE'),
    status: async (...request) => (await send(...request)).status,
    list: async (path) => (await get(path)).items,
  };
}

export const withToken = (server, accessToken) => apiClient(server, { token: () => accessToken });

/** A new account, whose client stays signed in however the clock is moved. */
export async function signUp(server, displayName = 'Maya Chen') {
  const email = `${displayName.split(' ')[0].toLowerCase()}-${randomUUID().slice(0, 8)}@example.com`;
  const open = apiClient(server);
  let tokens = await open.post('/auth/signup', {
    email,
    password: PASSWORD,
    adultConfirmed: true,
    displayName,
  });
  let issuedAt = server.now();
  async function token() {
    if (server.now() - issuedAt > 60_000) {
      issuedAt = server.now();
      tokens = await open.post('/auth/refresh', { refreshToken: tokens.refreshToken });
    }
    return tokens.accessToken;
  }
  const user = { ...tokens.user, ...apiClient(server, { token }), token };
  user.in = ({ projectId }) => ({
    ...apiClient(server, { token, base: `/projects/${projectId}` }),
    projectId,
    user,
  });
  return user;
}

/** A client of a new project, as its owner. */
export async function newProject(server, { owner, ...fields } = {}) {
  const user = owner ?? (await signUp(server));
  const { id } = await user.post('/projects', { name: 'Lumen', stage: 'build', ...fields });
  return user.in({ projectId: id });
}

/** A client of the owner's project, as someone who joined by invite. `who` is a user or a new one's name. */
export async function join(server, owner, role, who = 'Sam Okafor') {
  const user = typeof who === 'string' ? await signUp(server, who) : who;
  const { token } = await owner.post('/invites', { email: user.email, role });
  await user.post('/invites/accept', { token });
  return user.in(owner);
}

export const editedAt = (time) => ({ 'edited-at': new Date(time).toISOString() });

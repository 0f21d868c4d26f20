const pathOf = (projectId) => `/projects/${projectId}/invites`;

export const listInvites = (client, projectId) => client.request({ url: pathOf(projectId) });

export const sendInvite = (client, projectId, data) =>
  client.request({ method: 'post', url: pathOf(projectId), data });

export const revokeInvite = (client, projectId, id) =>
  client.request({ method: 'delete', url: `${pathOf(projectId)}/${id}` });

export const acceptInvite = (client, token) =>
  client.request({ method: 'post', url: '/invites/accept', data: { token } });

const LONG_TIMEOUT_MS = 300_000;

/** Answers the archive's bytes. */
export const exportAccount = (client) =>
  client.request({ url: '/account/export', responseType: 'arraybuffer', timeout: LONG_TIMEOUT_MS });

export const listSoleOwnerProjects = (client) => client.request({ url: '/account/deletion' });

export const requestDeletion = (client, confirm) =>
  client.request({ method: 'post', url: '/account/deletion', data: { confirm } });

export const cancelDeletion = (client) =>
  client.request({ method: 'delete', url: '/account/deletion' });

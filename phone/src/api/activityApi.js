export const fetchActivity = (client, projectId, params) =>
  client.request({ url: `/projects/${projectId}/activity`, params });

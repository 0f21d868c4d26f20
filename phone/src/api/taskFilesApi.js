const LONG_TIMEOUT_MS = 120_000;

export const importTasks = (client, projectId, bytes, { onUploadProgress, ...params }) =>
  client.request({
    method: 'post',
    url: `/projects/${projectId}/imports`,
    params,
    data: bytes,
    headers: { 'Content-Type': 'text/csv' },
    timeout: LONG_TIMEOUT_MS,
    onUploadProgress,
  });

/** Answers the file's bytes. */
export const exportTasks = (client, projectId) =>
  client.request({
    url: `/projects/${projectId}/tasks.csv`,
    responseType: 'arraybuffer',
    timeout: LONG_TIMEOUT_MS,
  });

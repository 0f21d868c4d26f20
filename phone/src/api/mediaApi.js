const UPLOAD_TIMEOUT_MS = 90_000;

/** `file` is what this platform's FormData takes as a file. Answers `{ key }`. */
export function uploadPicture(client, projectId, file) {
  const data = new FormData();
  data.append('projectId', projectId);
  data.append('file', file);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return client.request({
    method: 'post',
    url: '/media',
    data,
    headers,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/** Answers the picture's bytes. */
export const fetchPicture = (client, key) =>
  client.request({ url: `/media/${key}`, responseType: 'arraybuffer' });

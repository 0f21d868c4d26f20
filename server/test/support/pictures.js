import sharp from 'sharp';

export const picture = () =>
  sharp({ create: { width: 60, height: 40, channels: 3, background: '#1976d2' } });

/** Posts bytes to /media as `user`, and answers the reply. */
export async function upload(user, projectId, bytes) {
  const form = new FormData();
  form.append('projectId', projectId);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'card.jpg');
  const encoded = new Response(form);
  const headers = { 'content-type': encoded.headers.get('content-type') };
  return user.send('POST', '/media', Buffer.from(await encoded.arrayBuffer()), headers);
}

export const uploadCard = async ({ user, projectId }) =>
  (await upload(user, projectId, await picture().jpeg().toBuffer())).body.key;

import { Refusal } from '@startup-workspace/domain';

const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/\S*)?$/i;
const LOCAL_HOST = /^(localhost|[\w-]+\.local|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)$/i;

/** The server's origin from what was typed. Without a scheme it is HTTPS, except on the local network. */
export function serverUrlOf(typed) {
  const [, scheme, host, port = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host)
    throw Refusal.invalid({ server: 'Enter your server’s address, such as plan.example.com.' });
  return `${scheme ?? (LOCAL_HOST.test(host) ? 'http://' : 'https://')}${host}${port}`.toLowerCase();
}

/** The token of a mailed link that was pasted whole. */
export const tokenInLink = (text) => /token=([\w-]+)/.exec(text)?.[1] ?? text.trim();

import { createHash, randomBytes } from 'node:crypto';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const hashOf = (token) => createHash('sha256').update(token).digest('base64url');

/** A token for a mailed link to `page`. Only its hash is stored. */
export function newLinkToken({ now, publicUrl }, page, lifetimeMs) {
  const token = randomBytes(24).toString('base64url');
  return {
    token,
    hash: hashOf(token),
    link: `${publicUrl()}/${page}?token=${token}`,
    expiresAt: new Date(now() + lifetimeMs).toISOString(),
  };
}

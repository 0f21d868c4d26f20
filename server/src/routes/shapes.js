// Request and reply shapes that several routes share.
import { randomUUID } from 'node:crypto';
import { derivedId } from '@startup-workspace/domain';
import { fields, recordShape } from '@startup-workspace/domain/schemas';
import { z } from 'zod';
import { publicFields } from '../db/rows.js';

export const numberParam = (schema) =>
  z.preprocess((value) => (value === undefined ? value : Number(value)), schema);

export const pageQuery = {
  limit: numberParam(fields.wholeNumber('Limit', 1, 1000)).default(100),
  cursor: fields.line('Cursor', 200).optional(),
};

export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const wholeList = (items) => ({ items, nextCursor: null });

export const NO_CONTENT = { 204: z.null().describe('Done') };

export const userSchema = z.object(recordShape('profile'));

export const projectSchema = z.object({ ...recordShape('project'), role: z.string() });

export const inProjectSchema = (type) => z.object({ ...recordShape(type), projectId: z.string() });

export const inProject = (type, projectId, record) => ({
  ...publicFields(type, record),
  projectId,
});

export const writeHeaders = z.looseObject({
  'edited-at': fields.instant('Edited-At').optional(),
  'idempotency-key': fields.requiredLine('Idempotency-Key', 255).optional(),
});

/** Who made a write, when, and under which idempotency key. */
export function originOf(request) {
  const { 'edited-at': editedAt, 'idempotency-key': idempotencyKey } = request.headers;
  return {
    userId: request.signIn.userId,
    editedAt: editedAt && Date.parse(editedAt),
    idempotencyKey,
  };
}

/** The id of a record that brought none. A retry under the same key arrives at the same id. */
export const newIdFor = ({ userId, idempotencyKey }, scopeId = '') =>
  idempotencyKey ? derivedId('request', userId, scopeId, idempotencyKey) : randomUUID();

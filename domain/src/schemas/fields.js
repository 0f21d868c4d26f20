import { z } from 'zod';
import { LIMITS } from '../limits.js';

// zod's compiled fast path needs `new Function`, which the web app's content policy forbids.
z.config({ jitless: true });

const formatCount = (count) => count.toLocaleString('en-US');

// PostgreSQL cannot store NUL, and half of a surrogate pair does not survive UTF-8.
const isStorable = (value) => !/[\0\p{Surrogate}]/u.test(value);

const bounded = (base, name, max) =>
  base
    .max(max, `${name} can have at most ${formatCount(max)} characters.`)
    .refine(isStorable, `${name} contains a character that can’t be saved.`);

const string = (name) =>
  z.string({
    error: ({ input }) => (input == null ? `${name} is required.` : `${name} must be text.`),
  });

export const text = (name, max = LIMITS.notes) => bounded(string(name), name, max);

export const line = (name, max) => bounded(string(name).trim(), name, max);

export const requiredLine = (name, max) => line(name, max).min(1, `${name} is required.`);

export const choice = (name, values) =>
  z.enum(values, { error: `${name} must be one of: ${values.join(', ')}.` });

export const flag = (name) => z.boolean({ error: `${name} must be true or false.` });

export function wholeNumber(name, min, max) {
  const error = `${name} must be a whole number from ${min} to ${formatCount(max)}.`;
  return z.int({ error }).min(min, error).max(max, error);
}

export const uuid = (name) => z.guid({ error: `${name} must be a UUID.` }).toLowerCase();

const inSupportedYears = (value) => value >= '1900' && value < '3000';

export function day(name) {
  const error = `${name} must be a real date, such as 2027-01-31.`;
  return z.iso.date({ error }).refine(inSupportedYears, error);
}

/** Kept in one UTC spelling, so that instants compare as text. */
export function instant(name) {
  const error = `${name} must be a date and time, such as 2027-01-31T09:00:00Z.`;
  return z.iso
    .datetime({ offset: true, error, abort: true })
    .refine(inSupportedYears, { error, abort: true })
    .overwrite((value) => new Date(value).toISOString());
}

export const email = requiredLine('Email', 254)
  .toLowerCase()
  .regex(
    /^[^\s@,;:<>()"\\]+@[^\s@,;:<>()"\\.]+(\.[^\s@,;:<>()"\\.]+)+$/,
    'Enter an email address, such as name@company.com.',
  );

export const password = text('Password', LIMITS.passwordMax).min(
  LIMITS.passwordMin,
  `Password needs at least ${LIMITS.passwordMin} characters.`,
);

export const token = requiredLine('Token', 2000);

export const object = (shape) =>
  z.strictObject(shape, {
    error: ({ code }) => (code === 'invalid_type' ? 'Send a JSON object.' : undefined),
  });

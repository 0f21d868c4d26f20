import { z } from 'zod';
import { ROLES } from '../choices.js';
import { LIMITS } from '../limits.js';
import { choice, email, flag, line, object, password, text, token } from './fields.js';

export const ADULTS_ONLY = 'Confirm that you are 18 or older.';

const knownPassword = (name) => text(name, LIMITS.passwordMax).min(1, `${name} is required.`);

export const signUpSchema = object({
  email,
  password,
  adultConfirmed: z.literal(true, { error: ADULTS_ONLY }),
  displayName: line('Name', LIMITS.name).nullish(),
});

export const signInSchema = object({ email, password: knownPassword('Password') });

export const magicLinkSchema = object({ email });

export const magicVerifySchema = object({
  token,
  adultConfirmed: flag('The age confirmation').optional(),
});

export const tokenSchema = object({ token });

export const passwordChangeSchema = object({
  password,
  currentPassword: knownPassword('Current password').optional(),
});

export const inviteSchema = object({ email, role: choice('Role', ROLES) });

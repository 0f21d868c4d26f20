import { updateWrite } from '@startup-workspace/domain';
import {
  FIELD_SCHEMAS,
  passwordChangeSchema,
  tokenSchema,
} from '@startup-workspace/domain/schemas';
import { publicFields } from '../db/rows.js';
import { changePassword, confirmEmail } from '../services/accounts.js';
import { readProfile } from '../services/profiles.js';
import { accountScope } from '../services/transaction.js';
import { submitWrite } from '../services/writes.js';
import { NO_CONTENT, originOf, userSchema, writeHeaders } from './shapes.js';

export function accountRoutes(app) {
  const { context } = app;
  const response = { 200: userSchema };

  app.get('/account', { schema: { summary: 'Read my profile', response } }, ({ signIn }) =>
    readProfile(context.db, signIn.userId),
  );

  app.patch(
    '/account',
    {
      schema: {
        summary: 'Change my profile',
        headers: writeHeaders,
        body: FIELD_SCHEMAS.profile.update,
        response,
      },
    },
    async (request) => {
      const { userId } = request.signIn;
      const write = updateWrite('profile', userId, request.body);
      const profile = await submitWrite(context, accountScope(userId), originOf(request), write);
      return publicFields('profile', profile);
    },
  );

  app.post(
    '/account/confirm',
    { schema: { summary: 'Confirm my email', body: tokenSchema, response } },
    ({ signIn, body }) => confirmEmail(context, signIn.userId, body.token),
  );

  app.post(
    '/account/password',
    {
      schema: { summary: 'Set a new password', body: passwordChangeSchema, response: NO_CONTENT },
      config: {
        rateLimit: { max: 10, timeWindow: '1 minute', keyGenerator: ({ signIn }) => signIn.id },
      },
    },
    async ({ signIn, body }, reply) => {
      await changePassword(context, signIn, body);
      return reply.code(204).send();
    },
  );
}

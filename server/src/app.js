import { LIMITS } from '@startup-workspace/domain';
import Fastify from 'fastify';
import { schedulePurge } from './jobs/purge.js';
import { useAuthentication } from './plugins/authentication.js';
import { answerError, useErrorFormat } from './plugins/errors.js';
import { useOutsidePlugins } from './plugins/outside.js';
import { useSchemas } from './plugins/schemas.js';
import { useWebApp } from './plugins/webApp.js';
import { API_PREFIX, apiRoutes } from './routes/index.js';
import { createMailer } from './services/mailer.js';
import { createWakeups } from './services/wakeups.js';

/** Builds the app without listening. Services take `app.context` as their first argument. */
export async function buildApp({ config, db, now, publicUrl }) {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    // Requests are not logged: their addresses can carry tokens.
    logger: { level: 'warn' },
    exposeHeadRoutes: false,
    frameworkErrors: answerError,
  });
  await useOutsidePlugins(app, config);

  const wakeups = createWakeups();
  app.addHook('preClose', async () => wakeups.close());
  app.decorate('context', {
    config,
    db,
    now,
    nowIso: () => new Date(now()).toISOString(),
    publicUrl,
    wakeups,
    jwt: app.jwt,
    mailer: createMailer(config, app.log),
  });

  await useSchemas(app);
  useErrorFormat(app);
  useAuthentication(app);
  await app.register(apiRoutes, { prefix: API_PREFIX });
  await useWebApp(app);
  schedulePurge(app);
  return app;
}

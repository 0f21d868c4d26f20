import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '@startup-workspace/domain';

const WEB_ROOT = fileURLToPath(new URL('../../web', import.meta.url));
const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the phone app's web build. Any other page address opens the app, which routes it. */
export async function useWebApp(app) {
  await app.register(fastifyStatic, {
    root: WEB_ROOT,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HAS_CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const [path] = request.url.split('?');
    const isPage = request.method === 'GET' && !path.startsWith('/api/') && !path.includes('.');
    if (!isPage) throw notFound('address');
    return reply.sendFile('index.html');
  });
}

const http = require('node:http');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `npm run dev` names the API's port. The web app expects the API on its own origin.
const apiPort = process.env.DEV_API_PORT;
if (apiPort) {
  config.server.enhanceMiddleware = (serveApp) => (request, response, next) => {
    if (!request.url.startsWith('/api/')) return serveApp(request, response, next);
    const { url: path, method, headers } = request;
    const forwarded = http.request(
      { host: '127.0.0.1', port: apiPort, path, method, headers },
      (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(forwarded).on('error', () => response.destroy());
  };
}

module.exports = config;

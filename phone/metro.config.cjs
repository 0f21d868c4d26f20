const http = require('node:http');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated when it is first used, so start-up pays only for what Today needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web build names a folder with only the icons that the app uses.
const iconSubset = process.env.ICON_SUBSET;
if (iconSubset) {
  config.resolver.resolveRequest = (context, name, platform) => {
    const file = /\/(MaterialCommunityIcons\.(json|ttf))$/.exec(name)?.[1];
    return context.resolveRequest(context, file ? `${iconSubset}/${file}` : name, platform);
  };
}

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

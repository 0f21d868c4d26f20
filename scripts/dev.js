import { ensureInstalled } from './install.js';
import { EXPO_ENV, inRoot, launch, step, tool } from './shell.js';

const apiPort = process.env.PORT ?? '4000';
const appPort = process.env.DEV_PORT ?? '8081';

await ensureInstalled();
step(`Open http://localhost:${appPort}. The app reloads and the server restarts as you edit.`);
const children = [
  launch(process.execPath, ['--watch', 'server/src/cli.js', 'serve'], {
    env: { PORT: apiPort, PUBLIC_URL: process.env.PUBLIC_URL ?? `http://localhost:${appPort}` },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  launch(...tool('expo/bin/cli', 'start', '--port', appPort), {
    cwd: inRoot('phone'),
    env: { ...EXPO_ENV, DEV_API_PORT: apiPort },
  }),
];
const stopAll = () => children.forEach((child) => child.kill());
for (const child of children) child.once('exit', stopAll);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stopAll);

// These scripts run before anything is installed, so they use only what Node brings.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const inRoot = (...parts) => path.join(ROOT, ...parts);

/** Expo's commands run offline and send no usage data. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const step = (text) => console.log(`\n▸ ${text}`);

export function launch(command, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  // On Windows npm is a batch file, which only a shell can start.
  const shell = process.platform === 'win32' && command === 'npm';
  return spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio, shell });
}

/** Runs a command to its end, and answers whether it succeeded. */
export async function succeeds(command, args, options) {
  const [code] = await once(launch(command, args, options), 'close');
  return code === 0;
}

export async function run(command, args, options) {
  if (await succeeds(command, args, options)) return;
  console.error(`\n“${[path.basename(command), ...args].join(' ')}” failed.`);
  process.exit(1);
}

/** The command and arguments that run an installed package's script, such as `expo/bin/cli`. */
export const tool = (script, ...args) => [
  process.execPath,
  [inRoot('node_modules', script), ...args],
];

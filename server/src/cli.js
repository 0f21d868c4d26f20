#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { StartupError } from './startupError.js';

const HELP = `Usage: startup-workspace <command>

Commands:
  serve        Serve the API and the web app
  --help       Show this text
  --version    Show the version

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL, MAIL_FROM,
PUBLIC_URL, JWT_SECRET and RATE_LIMITS. docs/server.md describes them.`;

async function serve() {
  const { loadConfig } = await import('./config.js');
  const { startServer } = await import('./server.js');
  // Everything in the data folder is private to the user who runs the server.
  process.umask(0o077);
  const config = loadConfig(process.env);
  const server = await startServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());

  console.log(`Data is kept in ${config.databaseUrl ? 'PostgreSQL and ' : ''}${config.dataDir}`);
  if (!config.smtpUrl) console.log(`No SMTP_URL is set, so mail is written to ${config.mailDir}`);
  console.log(`Startup Workspace is ready at ${server.url}`);
}

function printVersion() {
  console.log(JSON.parse(readFileSync(new URL('../../package.json', import.meta.url))).version);
}

const COMMANDS = new Map([
  ['serve', serve],
  ['--help', () => console.log(HELP)],
  ['--version', printVersion],
]);

const args = process.argv.slice(2);
try {
  const command = COMMANDS.get(args.includes('--help') ? '--help' : args.join(' ') || '--help');
  if (!command) throw new StartupError(`Unknown command “${args.join(' ')}”. Try --help.`);
  await command();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { ROOT } from '../../scripts/shell.js';
import { PASSWORD } from '../../server/test/support/apiClient.js';
import { scratchFolder } from '../../server/test/support/TestServer.js';
import { App } from '../support/App.js';
import { browserOptions, PHONE_SCREEN } from '../support/browser.js';
import { startServerProcess } from '../support/ServerProcess.js';

const scratch = scratchFolder();
after(() => rmSync(scratch, { recursive: true }));

// Without what the surrounding `npm run` has set, as in a new terminal.
for (const name of Object.keys(process.env))
  if (/^npm_(?!config_)|^npm_config_(local_)?prefix$/.test(name)) delete process.env[name];
const run = (cwd, command, ...args) =>
  promisify(execFile)(command, args, { cwd, env: { ...process.env, JOBS: 'max' }, maxBuffer: 1e8 });

async function doTheMainJob(t, options) {
  const server = await startServerProcess({ DATA_DIR: `${options.cwd}-data` }, options);
  const browser = await chromium.launch(browserOptions());
  t.after(() => browser.close().then(() => server.stop()));
  const app = new App(await browser.newPage(PHONE_SCREEN));
  await app.page.goto(server.url);
  await app.tap('Create account');
  await app.field('Email').fill('maya@example.com');
  await app.field('Password').fill(PASSWORD);
  await app.tap(app.checkbox('I am 18 or older'));
  await app.tap('Create account');
  await app.tap(/^Try a sample project/);
  await app.tap(app.task('Renew the domain'));
  await app.tab('Activity');
  await app.text('completed “Renew the domain”').first().waitFor();
  await app.text('Offline').waitFor({ state: 'hidden' });
  assert.equal((await fetch(`${server.url}/api/v1/health`)).status, 200);
}

test('the tarball, installed in an empty folder, serves the app', async (t) => {
  const folder = `${scratch}/installed`;
  mkdirSync(folder);
  writeFileSync(`${folder}/package.json`, '{}');
  await run(ROOT, 'npm', 'pack', '--pack-destination', scratch);
  await run(
    folder,
    'npm',
    'install',
    `${scratch}/${readdirSync(scratch).find((name) => name.endsWith('.tgz'))}`,
  );
  assert.ok(!readdirSync(`${folder}/node_modules`).some((name) => /^(expo|react)/.test(name)));
  await doTheMainJob(t, {
    cwd: folder,
    command: [`${folder}/node_modules/.bin/startup-workspace`, 'serve'],
  });
});

test('npm start in a fresh clone serves the app', async (t) => {
  await run(scratch, 'git', 'clone', ROOT, 'clone');
  await doTheMainJob(t, { cwd: `${scratch}/clone`, command: ['npm', 'start'] });
});

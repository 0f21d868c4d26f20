import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { apiClient, newProject } from './support/apiClient.js';
import { onBothDatabases } from './support/bothDatabases.js';
import { scratchFolder, TestServer } from './support/TestServer.js';

const CLI = fileURLToPath(new URL('../src/cli.js', import.meta.url));

function failureOf(env, args = ['serve']) {
  const DATA_DIR = scratchFolder();
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI, ...args],
      { env: { DATA_DIR, PORT: '0', ...env } },
      (error, _out, stderr) => {
        rmSync(DATA_DIR, { recursive: true });
        assert.equal(error.code, 1);
        resolve(stderr);
      },
    );
  });
}

test('a busy port gets one clear line', async (t) => {
  const server = await TestServer.start();
  t.after(() => server.stop());
  assert.match(await failureOf({ PORT: server.config.port }), /^Port \d+ is in use\.[^\n]*\n$/);
});

test('an unreachable database gets one line, without its password', async () => {
  const line = await failureOf({
    DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await getPort()}/db`,
  });
  assert.match(line, /^Cannot use the database at DATABASE_URL: .*ECONNREFUSED[^\n]*\n$/);
  assert.ok(!line.includes('hunter2'));
});

test('a bad setting or command is named', async () => {
  assert.match(await failureOf({ PORT: 'http' }), /^PORT must be a number/);
  assert.match(await failureOf({ HOST: '0.0.0.0' }), /set PUBLIC_URL/);
  assert.match(await failureOf({}, ['sevre']), /^Unknown command “sevre”/);
});

onBothDatabases('a restart', (server) => {
  test('keeps the data and the sign-ins', async () => {
    const project = await newProject(server());
    const task = await project.post('/tasks', { title: 'Call' });
    await server().pause();
    await server().resume();
    assert.deepEqual(await apiClient(server()).get('/health'), { status: 'ok' });
    assert.deepEqual(await project.list('/tasks'), [task]);
  });
});

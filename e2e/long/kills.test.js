import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { PASSWORD } from '../../server/test/support/apiClient.js';
import { DATABASES } from '../../server/test/support/bothDatabases.js';
import { startPostgres } from '../../server/test/support/postgres.js';
import { scratchFolder } from '../../server/test/support/TestServer.js';
import { call, startServerProcess } from '../support/ServerProcess.js';

const KILLS = 20;
const WRITERS = 8;

async function readAll(url, token, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await call(url, 'GET', `${path}?limit=1000&cursor=${cursor}`, { token });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** A device that sends batches of new tasks, and sends one again until it is acknowledged. */
function writerOf(path, token, acknowledged) {
  const deviceId = randomUUID();
  let seq = 0;
  let writes;
  return async (url) => {
    const now = new Date().toISOString();
    const newTask = () => ({
      seq: (seq += 1),
      editedAt: now,
      type: 'task',
      op: 'create',
      id: randomUUID(),
      fields: { title: 'Call' },
    });
    writes ??= Array.from({ length: randomInt(1, 6) }, newTask);
    const { results } = await call(url, 'POST', `${path}/writes`, {
      token,
      body: { deviceId, sentAt: now, writes },
    });
    assert.ok(results.every(({ error }) => error === null));
    acknowledged.push(...writes.map(({ id }) => id));
    writes = undefined;
  };
}

for (const database of DATABASES) {
  test(`${KILLS} kills under write load lose and double no write, on ${database}`, async (t) => {
    const postgres = database === 'PostgreSQL' && (await startPostgres({ durable: true }));
    const env = {
      DATA_DIR: scratchFolder(),
      DATABASE_URL: postgres ? await postgres.newDatabase() : '',
    };
    let server = await startServerProcess(env);
    t.after(async () => {
      await server.stop();
      if (postgres) await postgres.stop();
      rmSync(env.DATA_DIR, { recursive: true });
    });
    const account = { email: 'maya@example.com', password: PASSWORD, adultConfirmed: true };
    const { accessToken: token } = await call(server.url, 'POST', '/auth/signup', {
      body: account,
    });
    const path = `/projects/${(await call(server.url, 'POST', '/projects', { token, body: { name: 'Lumen', stage: 'idea' } })).id}`;
    const acknowledged = [];
    const writers = Array.from({ length: WRITERS }, () => writerOf(path, token, acknowledged));

    for (let kill = 0; kill < KILLS; kill += 1) {
      const killAt = acknowledged.length + randomInt(50, 500);
      let killing;
      const keepWriting = async (write) => {
        try {
          while (!killing) {
            await write(server.url);
            if (acknowledged.length >= killAt) killing ??= server.stop('SIGKILL');
          }
        } catch (error) {
          if (!killing || error instanceof assert.AssertionError) throw error;
        }
      };
      await Promise.all(writers.map(keepWriting));
      await killing;
      server = await startServerProcess(env);
    }
    await Promise.all(writers.map((write) => write(server.url)));

    const created = (await readAll(server.url, token, `${path}/activity`)).filter(
      ({ targetType }) => targetType === 'task',
    );
    assert.deepEqual(
      (await readAll(server.url, token, `${path}/tasks`)).map(({ id }) => id).sort(),
      acknowledged.toSorted(),
    );
    assert.equal(created.length, acknowledged.length);
    t.diagnostic(`${acknowledged.length} acknowledged writes`);
  });
}

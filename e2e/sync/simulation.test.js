import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestServer } from '../../server/test/support/TestServer.js';
import { simulateSeeds } from '../support/simulation.js';

for (const [database, first, count] of [
  ['SQLite', 1, 170],
  ['PostgreSQL', 171, 30],
]) {
  test(`${count} seeds of edits and faults converge on the model, on ${database}`, async (t) => {
    const server = await TestServer.start({ database });
    t.after(() => server.stop());
    const { accepted, refused } = await simulateSeeds(server, first, count);
    assert.ok(accepted > count * 20 && refused > 0, 'The runs must hold both outcomes.');
  });
}

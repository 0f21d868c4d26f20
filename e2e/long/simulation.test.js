import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestServer } from '../../server/test/support/TestServer.js';
import { simulateSeeds } from '../support/simulation.js';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1001);
const SEEDS = Number(process.env.SEEDS ?? 1000);
const SEEDS_PER_SERVER = 500;

test(`${SEEDS} seeds from ${FIRST_SEED} converge on the model`, async (t) => {
  for (let done = 0; done < SEEDS; done += SEEDS_PER_SERVER) {
    const server = await TestServer.start();
    try {
      const { accepted, refused } = await simulateSeeds(
        server,
        FIRST_SEED + done,
        Math.min(SEEDS_PER_SERVER, SEEDS - done),
      );
      assert.ok(accepted > 0);
      t.diagnostic(`${accepted} writes accepted, ${refused} refused`);
    } finally {
      await server.stop();
    }
  }
});

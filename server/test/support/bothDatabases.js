import { after, before, beforeEach, describe } from 'node:test';
import { TEST_NOON, TestServer } from './TestServer.js';

export const DATABASES = ['SQLite', 'PostgreSQL'];
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Declares a suite once for each database. `define(current)` gets the server from `current()`. */
export function onBothDatabases(title, define) {
  for (const database of DATABASES) {
    describe(`${title}, on ${database}`, () => {
      let server;
      before(async () => (server = await TestServer.start({ database })));
      beforeEach(() => server.setTime(TEST_NOON));
      after(() => server.stop());
      define(() => server);
    });
  }
}

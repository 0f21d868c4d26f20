import { copyFileSync } from 'node:fs';
import { randomBytes } from 'node:crypto';

/** Copies the embedded database. Answers a function that puts the copy back under a new epoch. */
export async function backUp(server) {
  const file = `${server.config.dataDir}/workspace.db`;
  async function whileStopped(work) {
    await server.pause();
    work();
    await server.resume();
  }
  await whileStopped(() => copyFileSync(file, `${file}.backup`));
  return async () => {
    await whileStopped(() => copyFileSync(`${file}.backup`, file));
    await server.db
      .updateTable('settings')
      .set({ value: randomBytes(6).toString('hex') })
      .where('name', '=', 'epoch')
      .execute();
  };
}

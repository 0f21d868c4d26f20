/** The PushScheduler for tests: it keeps what is scheduled in memory, and fires it on demand. */
export class MemoryPushScheduler {
  pending = new Map();
  #count = 0;

  async schedule(followUpId, dueAt, text) {
    const pushId = `push-${(this.#count += 1)}`;
    this.pending.set(pushId, { followUpId, dueAt, text });
    return pushId;
  }

  async cancel(pushId) {
    this.pending.delete(pushId);
  }

  /** Fires what is due by `now`, and answers its texts. */
  fire(now) {
    const due = [...this.pending].filter(([, { dueAt }]) => dueAt <= now);
    for (const [pushId] of due) this.pending.delete(pushId);
    return due.map(([, { text }]) => text);
  }
}

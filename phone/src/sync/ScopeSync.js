import { createWrite, foundsProject, localDayOf, Refusal } from '@startup-workspace/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { HeldRecords } from './HeldRecords.js';
import { RecordCache } from './RecordCache.js';
import { byType, pairsOf, Replica } from './Replica.js';
import { StorageError } from './shelf.js';
import { WriteQueue } from './WriteQueue.js';

const isNotFound = (error) => error instanceof Refusal && error.code === 'not_found';
const epochOf = (cursor) => cursor?.split('.')[0];

/** A refusal of a whole batch that sending it again would not cure. */
const isFinal = (error) =>
  error instanceof Refusal && ['invalid', 'forbidden', 'too_large'].includes(error.code);

/** Keeps one scope, a project or the account, in step with the server. It has no timers of its own. */
export class ScopeSync {
  /**
   * `opened`: what Today needs was read from the device. `whole`: all records are in memory.
   * `waiting`: how many writes are queued. `cursor` moves with every change on the server.
   */
  state = createStore(() => ({ opened: false, whole: false, waiting: 0, cursor: null }));

  #engine;
  #shelf;
  #queue;
  #cache;
  #queueTurn = new Mutex();
  #pullTurn = new Mutex();
  #opening;
  #loading;

  constructor(engine, kind, id) {
    const { now, newId } = engine.device;
    Object.assign(this, { kind, id });
    this.#engine = engine;
    this.#shelf = engine.shelf.within(`scopes/${id}`);
    this.replica = new Replica(id, engine.user);
    this.view = this.replica.view;
    /** For screens to keep what they fetched. It goes when access to the project goes. */
    this.extras = this.#shelf.within('extras');
    this.held = new HeldRecords(engine, this, this.#shelf);
    this.#queue = new WriteQueue({ shelf: this.#shelf, now, newId });
    this.#cache = new RecordCache({
      shelf: this.#shelf.within('cache'),
      replica: this.replica,
      today: () => localDayOf(now()),
      newId,
    });
  }

  get cursor() {
    return this.#cache.cursor;
  }

  #withLock(name, work) {
    return this.#engine.device.withLock(`${this.#shelf.path}/${name}`, work);
  }

  /** Settles once the sending and storing that are under way have ended. */
  idle() {
    return this.#withLock('send', () => this.#withLock('cache', () => {}));
  }

  #setQueue(entries) {
    const { queue } = this.replica;
    if (entries.length !== queue.length || entries.some((entry, i) => entry !== queue[i])) {
      this.replica.setQueue(entries);
    }
    this.state.setState({ waiting: entries.length });
  }

  #readQueue() {
    return this.#queueTurn.runExclusive(async () =>
      this.#setQueue(await this.#queue.read(this.replica.queue)),
    );
  }

  /** Reads the queue and what Today needs from the device. */
  open() {
    this.#opening ??= this.#withLock('cache', async () => {
      const [isAllRead] = await Promise.all([
        this.#cache.load({ firstOnly: true }),
        this.#readQueue(),
      ]);
      const isOnlyHere = !this.cursor && this.#isUnfounded();
      this.state.setState({
        opened: true,
        whole: isOnlyHere || (isAllRead && this.#cache.isComplete),
      });
    });
    return this.#opening;
  }

  /** Reads the rest from the device. */
  load() {
    this.#loading ??= this.open().then(async () => {
      await this.held.read();
      await this.#updateCache(() => {
        this.#cache.refile();
        return this.#cache.sweep();
      });
    });
    return this.#loading;
  }

  /** Takes in what another browser tab has stored. */
  async reread() {
    if (!this.#opening) return;
    await this.load();
    await this.#updateCache(() => {});
    await this.#readQueue();
    await this.held.read();
  }

  /** A full disk is reported and, unless `mustStore`, leaves the change in memory only. */
  #updateCache(change, { mustStore = false } = {}) {
    return this.#withLock('cache', async () => {
      await this.#cache.load();
      await change();
      this.state.setState({ cursor: this.cursor, ...(this.#cache.isComplete && { whole: true }) });
      try {
        if (this.#engine.isClosed || !(await this.#cache.save())) return;
        this.#engine.status.setState({ storageFull: false });
        this.#engine.announce(this.id);
      } catch (error) {
        if (!(error instanceof StorageError)) throw error;
        this.#engine.status.setState({ storageFull: true });
        if (mustStore) throw error;
      }
    });
  }

  /**
   * Checks writes, stores them in the queue, and only then shows them. Answers the writes that undo
   * them. If it throws, a Refusal or a StorageError, none of them was kept.
   * `madeAt` backdates them, with a time for each.
   */
  async write(writes, { madeAt } = {}) {
    const [{ parseWrite }] = await Promise.all([this.#engine.loadSchemas(), this.open()]);
    const parsed = writes.map((write) => parseWrite(write, this.kind));
    const undo = await this.#queueTurn.runExclusive(async () => {
      const entries = this.#queue.entriesFor(parsed, this.replica.queue, this.replica.seenAt);
      if (madeAt) entries.forEach((entry, i) => (entry.editedAt = madeAt[i]));
      const inverse = this.replica.rehearse(entries);
      await this.#queue.add(entries);
      this.replica.enqueue(entries);
      const isOnlyHere = !this.cursor && this.#isUnfounded();
      this.state.setState({
        waiting: this.replica.queue.length,
        ...(isOnlyHere && { whole: true }),
      });
      return inverse;
    });
    this.#engine.announce(this.id);
    this.#engine.onQueued?.(this);
    return undo;
  }

  /** Whether the write that creates this project is still queued. */
  #isUnfounded() {
    return this.replica.queue.some(({ write }) => foundsProject(write));
  }

  /** Sends the queue until it is empty. It throws if the server cannot be reached; then call it again. */
  async push() {
    await this.load();
    await this.#withLock('send', async () => {
      for (await this.#readQueue(); this.replica.queue.length > 0; await this.#readQueue()) {
        try {
          await this.#sendBatch();
        } catch (error) {
          if (!isNotFound(error)) throw error;
          await this.#handleMissingProject();
        }
      }
    });
  }

  async #sendBatch() {
    const { api, device, deviceId: currentDeviceId } = this.#engine;
    const { deviceId, entries } = await this.#queue.nextBatch(this.replica.queue, currentDeviceId);
    const writes = entries.map(({ seq, editedAt, seenAt, write }) => ({
      seq,
      editedAt,
      seenAt,
      ...write,
    }));
    let errors;
    try {
      const { results } = await api.sendWrites(this, { deviceId, writes }, device.now);
      errors = results.map(({ error }) => error);
    } catch (error) {
      if (!isFinal(error)) throw error;
      errors = entries.map(() => error.toJSON());
    }

    // The writes leave the queue only once the cache holds their outcome, so nothing flickers or is lost.
    try {
      await this.#catchUp();
      await this.#updateCache(() => {}, { mustStore: true });
    } catch (error) {
      if (isNotFound(error)) await this.#settle(entries, errors);
      throw error;
    }
    await this.#settle(entries, errors);
  }

  async #settle(entries, errors) {
    const refused = entries.flatMap((entry, i) =>
      errors[i] ? { ...entry, error: errors[i] } : [],
    );
    await this.#engine.keepNotSaved(
      this,
      refused.filter((entry) => !this.held.includes(entry)),
    );
    await this.#queue.remove(entries);
    await this.#readQueue();
    this.#engine.announce(this.id);
  }

  /** Fetches what changed. With `wait`, a scope that is up to date waits that many seconds for news. */
  async pull({ wait = 0, signal } = {}) {
    await this.load();
    if (this.#isUnfounded()) return;
    try {
      if (wait > 0 && this.#cache.isComplete) {
        const since = this.cursor;
        const page = await this.#engine.api.fetchChanges(this, { since, wait, signal });
        if (!page.reset) await this.#take(page, since);
        if (!page.reset && !page.more) return;
      }
      await this.#catchUp();
    } catch (error) {
      if (!isNotFound(error)) throw error;
      await this.#withLock('send', () => this.#handleMissingProject());
    }
  }

  #take(page, since) {
    return this.#updateCache(() => {
      // The cache may have been reloaded from a restored server while this page was on its way.
      if (!since || epochOf(since) === epochOf(this.cursor)) this.#cache.take(page);
    });
  }

  #catchUp() {
    const { api } = this.#engine;
    return this.#pullTurn.runExclusive(async () => {
      for (let more = true; more;) {
        const since = this.cursor;
        const isFirst = !since && this.kind === 'project';
        const page = await (isFirst
          ? api.fetchFirstChanges(this)
          : api.fetchChanges(this, { since }));
        if (page.reset) return this.#reload(page);
        await this.#take(page, since);
        more = page.more;
      }
    });
  }

  /** Replaces the cache with a restored server's records, and holds on to those that it lacks. */
  async #reload(firstPage) {
    const restored = new Replica(this.id, this.#engine.user);
    let page = firstPage;
    restored.receive(pairsOf(page.records));
    while (page.more) {
      page = await this.#engine.api.fetchChanges(this, { since: page.cursor, fieldTimes: true });
      restored.receive(pairsOf(page.records));
    }
    await this.#updateCache(async () => {
      await this.held.keepNewerThan(restored);
      this.#cache.take(
        {
          ...page,
          records: byType(
            [...restored.serverRecords()].map(([type, { fieldTimes: _times, ...record }]) => [
              type,
              record,
            ]),
          ),
        },
        { replacing: true },
      );
    });
  }

  /** Queues writes without trying them first. One that does not fit ends in "Not saved". */
  async enqueueUntried(writes, { first = false } = {}) {
    await this.#queueTurn.runExclusive(() => {
      const entries = this.#queue.entriesFor(writes, this.replica.queue, this.replica.seenAt);
      const inFront = (entry, i) => ({ ...entry, key: this.#queue.keyAt(i) });
      return this.#queue.add(first ? entries.map(inFront) : entries);
    });
    await this.#readQueue();
    this.#engine.onQueued?.(this);
  }

  /** The server says that the project is not mine: I was removed, or a restore went back before it. */
  async #handleMissingProject() {
    const { account, user } = this.#engine;
    await account.pull();
    if (account.view.table('projectListing').get(this.id)) {
      throw new Error('Access came back while the refusal was on its way.');
    }

    const project = this.replica.serverRecord('project', this.id);
    if (project?.ownerId === user.id && epochOf(this.cursor) !== epochOf(account.cursor)) {
      const { name, stage, timeZone } = project;
      await this.#reload({ records: {}, cursor: null, more: false });
      await this.#queue.abandonBatch();
      await this.#engine.listAsFounded(project);
      await this.enqueueUntried([createWrite('project', this.id, { name, stage, timeZone })], {
        first: true,
      });
      return;
    }

    await this.#readQueue();
    const { queue } = this.replica;
    const error = { code: 'not_found', message: 'You no longer have access to this project.' };
    await this.#settle(
      queue,
      queue.map(() => error),
    );
    await this.#engine.forgetProject(this);
    await this.#withLock('cache', () => this.#cache.clear());
    await Promise.all([this.held.discard(), this.extras.clear()]);
  }
}

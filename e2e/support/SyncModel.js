// What the sync rules promise, written again as simply as possible and sharing no code with them.
// It knows each write's true time, which no phone does, and hears of writes as they first arrive.

const same = (a, b) => (a ?? null) === (b ?? null);

export class SyncModel {
  #tasks = new Map();
  accepted = 0;

  /** Answers whether the server should accept the write. */
  arrive({ op, id, fields, ifStill, isUndo }, time, userId) {
    const task = this.#tasks.get(id);
    const isAccepted =
      op === 'create' ? !task : Boolean(task) && !(op === 'update' && task.isDeleted);
    if (!isAccepted) return false;
    this.accepted += 1;
    if (op === 'create') {
      const values = {
        priority: 'normal',
        status: 'todo',
        notes: null,
        completedOn: null,
        ...fields,
      };
      this.#tasks.set(id, { values, times: {}, isDeleted: false });
    } else if (op === 'update') {
      this.#edit(task, fields, ifStill, time, userId);
      task.finisher = task.values.status === 'done' ? (task.finisher ?? userId) : undefined;
    } else if (op === 'delete' && !task.isDeleted) {
      Object.assign(task, { isDeleted: true, deleter: userId, deletedAt: time });
    } else if (op === 'restore' && time >= task.deletedAt && (!isUndo || task.deleter === userId)) {
      task.isDeleted = false;
    }
    return true;
  }

  #edit({ values, times, finisher }, fields, ifStill, time, userId) {
    const holds = (name) => !(name in (ifStill ?? {})) || same(values[name], ifStill[name]);
    const wins = (name) => time >= (times[name] ?? 0);
    for (const name of ['title', 'notes', 'priority']) {
      if (name in fields && holds(name) && wins(name))
        [values[name], times[name]] = [fields[name], time];
    }

    if (!holds('status') || !holds('completedOn') || (ifStill && finisher && finisher !== userId))
      return;
    if (!('status' in fields)) {
      // The Undo of a second completion carries only the date.
      if (!('completedOn' in fields) || !wins('status')) return;
      times.status = time;
      if (values.status === 'done') values.completedOn = fields.completedOn;
      return;
    }
    const bothDone = values.status === 'done' && fields.status === 'done';
    const earlier = bothDone && [values.completedOn, fields.completedOn].sort()[0];
    if (wins('status')) {
      Object.assign(values, { status: fields.status, completedOn: fields.completedOn ?? null });
      times.status = time;
    }
    if (bothDone) values.completedOn = earlier;
  }

  /** Every task that was ever made, by id. */
  get tasks() {
    return Object.fromEntries(
      [...this.#tasks].map(([id, { values, isDeleted }]) => [
        id,
        SyncModel.stateOf({ ...values, deletedAt: isDeleted }),
      ]),
    );
  }

  static stateOf({ title, notes, priority, status, completedOn, deletedAt }) {
    return { title, notes, priority, status, completedOn, isDeleted: Boolean(deletedAt) };
  }
}

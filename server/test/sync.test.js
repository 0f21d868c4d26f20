import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { editedAt, join, newProject } from './support/apiClient.js';
import { DAY, HOUR, onBothDatabases } from './support/bothDatabases.js';

const iso = (time) => new Date(time).toISOString();
const newTask = (title) => ({ type: 'task', op: 'create', id: randomUUID(), fields: { title } });
const edit = (id, fields) => ({ type: 'task', op: 'update', id, fields });

onBothDatabases('merging and the change feed', (server) => {
  /** Sends writes from a device whose clock is `skew` off. A write's `ago` says when it was made. */
  function sendBatch(client, writes, { deviceId = randomUUID(), skew = 0, firstSeq = 1 } = {}) {
    const now = server().now() + skew;
    const queued = writes.map(({ ago = 0, ...write }, i) => ({
      seq: firstSeq + i,
      editedAt: iso(now - ago),
      ...write,
    }));
    return client.send('POST', '/writes', { deviceId, sentAt: iso(now), writes: queued });
  }

  /** Starts a waiting request, and resolves once the server is listening for it. */
  async function startWaiting(client) {
    const { cursor } = await client.get('/changes');
    const { wakeups } = server().app.context;
    const { listen } = wakeups;
    let reply;
    await new Promise((resolve) => {
      wakeups.listen = (...args) => {
        wakeups.listen = listen;
        resolve();
        return listen(...args);
      };
      reply = client.send('GET', `/changes?since=${cursor}&wait=55`);
    });
    return { reply };
  }

  test('each field goes to the later edit, whichever arrives last, and lost text stays in the history', async () => {
    const maya = await newProject(server());
    const sam = await join(server(), maya, 'member');
    const { id } = await maya.post('/tasks', { title: 'Deck' });
    await maya.patch(
      `/tasks/${id}`,
      { title: 'Maya’s deck', status: 'done' },
      editedAt('2027-01-05T10:00:00Z'),
    );
    const merged = await sam.patch(
      `/tasks/${id}`,
      { title: 'Sam’s deck', priority: 'high', status: 'doing' },
      editedAt('2027-01-04T10:00:00Z'),
    );
    assert.deepEqual(
      [merged.title, merged.status, merged.completedOn, merged.priority],
      ['Maya’s deck', 'done', '2027-01-05', 'high'],
    );
    const history = await maya.list(`/activity?subjectId=${id}`);
    assert.deepEqual(history.at(-1).detail.lost, { title: 'Sam’s deck' });
  });

  test('a clock that is a day fast wins nothing, and one a day slow loses nothing', async () => {
    const project = await newProject(server());
    const { id } = await project.post('/tasks', { title: 'Deck' });
    await project.patch(`/tasks/${id}`, { title: 'An hour ago' }, editedAt(server().now() - HOUR));
    await sendBatch(project, [{ ...edit(id, { title: 'Fast, two hours ago' }), ago: 2 * HOUR }], {
      skew: DAY,
    });
    assert.equal((await project.get(`/tasks/${id}`)).title, 'An hour ago');
    await sendBatch(project, [edit(id, { title: 'Slow, now' })], { skew: -DAY });
    assert.equal((await project.get(`/tasks/${id}`)).title, 'Slow, now');
  });

  test('an edit dated in the future does not block later ones', async () => {
    const project = await newProject(server());
    const { id } = await project.post('/tasks', { title: 'Deck' });
    await project.patch(`/tasks/${id}`, { title: 'Future' }, editedAt('2030-01-01'));
    assert.equal((await project.patch(`/tasks/${id}`, { title: 'Now' })).title, 'Now');
  });

  test('an edit never runs behind what its device had seen or done before', async () => {
    const project = await newProject(server());
    const { id } = await project.post('/tasks', { title: 'Deck' });
    const seen = await project.patch(`/tasks/${id}`, { title: 'Seen' });
    await sendBatch(project, [
      { ...edit(id, { title: 'After seeing it' }), ago: DAY, seenAt: seen.updatedAt },
      { ...edit(id, { title: 'After the clock was set back' }), ago: 2 * DAY },
    ]);
    assert.equal((await project.get(`/tasks/${id}`)).title, 'After the clock was set back');
  });

  test('a batch sent again a year later changes nothing and repeats its refusals', async () => {
    const project = await newProject(server());
    const created = newTask('Deck');
    const writes = [created, newTask(''), edit(created.id, { priority: 'high' })];
    const first = await sendBatch(project, writes, { deviceId: 'phone' });
    assert.deepEqual(
      first.body.results.map(({ error }) => error?.code),
      [undefined, 'invalid', undefined],
    );
    await project.patch(`/tasks/${created.id}`, { priority: 'low' });
    server().advance(365 * DAY);
    assert.deepEqual((await sendBatch(project, writes, { deviceId: 'phone' })).body, first.body);
    assert.equal((await project.get(`/tasks/${created.id}`)).priority, 'low');
    assert.equal((await project.list(`/activity?subjectId=${created.id}`)).length, 3);
  });

  test('a batch has at most 500 writes', async () => {
    const project = await newProject(server());
    const { status, body } = await sendBatch(
      project,
      Array.from({ length: 501 }, () => newTask('x')),
    );
    assert.deepEqual([status, body.error.message], [400, 'A batch can have at most 500 writes.']);
  });

  test('the feed pages through a large project, and then brings only what changed', async () => {
    const project = await newProject(server());
    for (let i = 0; i < 5; i += 1)
      await sendBatch(
        project,
        Array.from({ length: 500 }, () => newTask('x')),
      );
    const ids = [];
    let page = { cursor: '', more: true };
    while (page.more) {
      page = await project.get(`/changes?since=${page.cursor}`);
      ids.push(...page.records.task.map(({ id }) => id));
    }
    assert.deepEqual([ids.length, new Set(ids).size], [2500, 2500]);
    await project.delete(`/tasks/${ids[7]}`);
    const { records } = await project.get(`/changes?since=${page.cursor}`);
    assert.deepEqual(Object.keys(records), ['task']);
    assert.deepEqual(
      records.task.map(({ id, deletion }) => [id, deletion.by]),
      [[ids[7], project.user.id]],
    );
  });

  test('a reader that follows concurrent writers misses nothing', async () => {
    const project = await newProject(server());
    const writing = Promise.all(
      Array.from({ length: 40 }, (_, i) => project.post('/tasks', { title: `T${i}` })),
    );
    const seen = new Set();
    for (let cursor = ''; seen.size < 40;) {
      const page = await project.get(`/changes?since=${cursor}&wait=55`);
      for (const { id } of page.records.task ?? []) seen.add(id);
      cursor = page.cursor;
    }
    assert.deepEqual(seen, new Set((await writing).map(({ id }) => id)));
  });

  test('a waiting request wakes at a change, but tells a removed member nothing', async () => {
    const maya = await newProject(server());
    const sam = await join(server(), maya, 'member');
    const waiting = await startWaiting(sam);
    await maya.post('/tasks', { title: 'News' });
    assert.equal((await waiting.reply).body.records.task[0].title, 'News');
    const waitingAgain = await startWaiting(sam);
    await maya.delete(`/memberships/${sam.user.id}`);
    assert.equal((await waitingAgain.reply).status, 404);
  });

  test('the first page has Today’s records and not the backlog', async () => {
    const project = await newProject(server());
    await project.post('/tasks', { title: 'Due', dueDate: '2027-01-06' });
    for (const title of ['Backlog 1', 'Backlog 2'])
      await project.post('/tasks', { title, dueDate: '2027-06-01' });
    const { records, more } = await project.get('/changes/first');
    assert.ok(more && records.task.length < 3 && records.task.some(({ title }) => title === 'Due'));
    assert.equal(records.activeSpan.length, 1);
  });

  test('a cursor from another epoch, or from beyond the end, starts the feed again', async () => {
    const project = await newProject(server());
    const { cursor } = await project.get('/changes');
    for (const since of ['old.1', `${cursor}00`]) {
      const { reset, records } = await project.get(`/changes?since=${since}&wait=55`);
      assert.deepEqual([reset, records.project.length], [true, 1]);
    }
  });
});

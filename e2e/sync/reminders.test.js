import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { deleteWrite, updateWrite } from '@startup-workspace/domain';
import { FollowUpReminders } from '../../phone/src/reminders/FollowUpReminders.js';
import { MemoryPushScheduler } from '../../phone/test/MemoryPushScheduler.js';
import { join, newProject } from '../../server/test/support/apiClient.js';
import { TestServer } from '../../server/test/support/TestServer.js';
import { TestPhone } from '../support/TestPhone.js';

const DUE = '2027-01-07T17:00:00.000Z';

let server;
let project;
let sam;
let maya;
let scheduler;
let reminders;
let contactId;

function launch(projectId = project.projectId) {
  maya.restart();
  reminders = new FollowUpReminders(maya.engine, scheduler);
  return reminders.follow(projectId);
}

before(async () => (server = await TestServer.start()));
after(() => server.stop());
beforeEach(async () => {
  process.env.TZ = 'America/New_York';
  project = await newProject(server);
  sam = await join(server, project, 'owner');
  contactId = (await project.post('/contacts', { name: 'Lena' })).id;
  maya = await (await TestPhone.signIn(project.user, { server })).open(project.projectId);
  scheduler = new MemoryPushScheduler();
  await launch();
});

const addFollowUp = (fields) =>
  maya.add('followUp', { contactId, dueAt: DUE, note: 'Pilot', remind: true, ...fields });

async function pendingTimes() {
  await reminders.idle;
  return [...scheduler.pending.values()].map(({ dueAt }) => dueAt).sort();
}

test('a reminder fires once, also after a relaunch in another zone', async () => {
  await addFollowUp();
  await reminders.idle;
  process.env.TZ = 'America/Los_Angeles';
  await launch();
  assert.deepEqual(
    [scheduler.fire(DUE), scheduler.fire(DUE)],
    [['Follow up with Lena: Pilot'], []],
  );
});

test('only its creator is reminded, and only if it is on and still ahead', async () => {
  await sam.post('/follow-ups', { contactId, dueAt: DUE, remind: true });
  await addFollowUp({ remind: false });
  await addFollowUp({ dueAt: '2027-01-05T17:00:00Z' });
  await maya.sync();
  assert.deepEqual(await pendingTimes(), []);
});

const changes = {
  finishing: [{ status: 'done' }, []],
  skipping: [{ status: 'skipped' }, []],
  deleting: [null, []],
  moving: [{ dueAt: '2027-01-09T10:00:00Z' }, ['2027-01-09T10:00:00.000Z']],
  snoozing: [{ snoozedUntil: '2027-01-11' }, ['2027-01-11T17:00:00.000Z']],
};
for (const [name, [fields, expected]] of Object.entries(changes)) {
  test(`${name} a follow-up, here or on a teammate’s phone, leaves no stale reminder`, async () => {
    const [here, there] = [await addFollowUp(), await addFollowUp()];
    await maya.sync();
    assert.deepEqual(await pendingTimes(), [DUE, DUE]);
    await maya.scope.write([
      fields ? updateWrite('followUp', here, fields) : deleteWrite('followUp', here),
    ]);
    await (fields ? sam.patch(`/follow-ups/${there}`, fields) : sam.delete(`/follow-ups/${there}`));
    await maya.sync();
    assert.deepEqual(await pendingTimes(), [...expected, ...expected]);
  });
}

test('a project that is not open keeps its reminders, until access to it ends', async () => {
  await addFollowUp();
  await maya.sync();
  await reminders.idle;
  await launch(null);
  assert.deepEqual(await pendingTimes(), [DUE]);
  await sam.delete(`/memberships/${maya.user.id}`);
  await maya.scope.pull();
  assert.deepEqual(await pendingTimes(), []);
});

test('the soonest 63 are scheduled, and signing out cancels them all', async () => {
  const times = Array.from({ length: 70 }, (_, i) =>
    new Date(Date.parse(DUE) + i * 60_000).toISOString(),
  );
  for (const dueAt of times.toReversed()) await addFollowUp({ dueAt });
  assert.deepEqual(await pendingTimes(), times.slice(0, 63));
  maya.engine.close();
  await reminders.cancelAll();
  assert.deepEqual(await pendingTimes(), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { join, newProject, signUp } from './support/apiClient.js';
import { DAY, onBothDatabases } from './support/bothDatabases.js';
import { tokenOf } from './support/TestServer.js';

onBothDatabases('projects and teams', (server) => {
  async function invited(owner, role = 'member') {
    const user = await signUp(server(), 'Priya Nair');
    const invite = await owner.post('/invites', { email: user.email.toUpperCase(), role });
    return {
      user,
      invite,
      accept: (who = user) => who.status('POST', '/invites/accept', { token: invite.token }),
    };
  }

  test('projects are listed with my role, and a rename reaches every member’s list', async () => {
    const owner = await newProject(server(), { timeZone: 'Pacific/Auckland' });
    const viewer = await join(server(), owner, 'viewer');
    await owner.patch('', { name: 'Lumen Labs' });
    const [listed] = await viewer.user.list('/projects');
    assert.deepEqual(
      [listed.name, listed.role, listed.timeZone, listed.ownerId],
      ['Lumen Labs', 'viewer', 'Pacific/Auckland', owner.user.id],
    );
    assert.equal(
      (await viewer.user.get('/account/changes')).records.projectListing[0].name,
      'Lumen Labs',
    );
  });

  test('a bad project names its fields', async () => {
    const user = await signUp(server());
    const fieldsOf = async (body) =>
      Object.keys((await user.send('POST', '/projects', body)).body.error.fields);
    assert.deepEqual(await fieldsOf({ name: 'x'.repeat(81), stage: 'unicorn' }), ['name', 'stage']);
    assert.deepEqual(await fieldsOf({ name: 'Lumen', stage: 'idea', timeZone: 'Mars/Olympus' }), [
      'timeZone',
    ]);
    assert.deepEqual(await user.list('/projects'), []);
  });

  test('a project cannot take the id of another project or of an account', async () => {
    const victim = await newProject(server());
    const stranger = await signUp(server(), 'Eve');
    for (const id of [victim.projectId, victim.user.id, stranger.id]) {
      assert.equal(
        await stranger.status('POST', '/projects', { id, name: 'Mine', stage: 'idea' }),
        404,
      );
    }
  });

  test('an invite is mailed, needs its own address, and works once', async () => {
    const owner = await newProject(server());
    const { user, invite, accept } = await invited(owner);
    assert.equal(tokenOf((await server().linksTo(user.email, 'invite'))[0]), invite.token);
    assert.equal(await accept(await signUp(server(), 'Eve')), 403);
    assert.deepEqual([await accept(), await accept()], [200, 400]);
    assert.equal((await user.in(owner).get('')).role, 'member');
    assert.equal(
      await owner.status('POST', '/invites', { email: user.email, role: 'viewer' }),
      409,
    );
  });

  test('an invite ends after 7 days or when it is revoked', async () => {
    const owner = await newProject(server());
    const [revoked, expired] = [await invited(owner), await invited(owner)];
    await owner.delete(`/invites/${revoked.invite.id}`);
    assert.deepEqual(
      (await owner.list('/invites')).map(({ id }) => id),
      [expired.invite.id],
    );
    assert.equal(await revoked.accept(), 400);
    server().advance(7 * DAY);
    assert.equal(await expired.accept(), 400);
  });

  test('an invite dies when its sender stops being an owner, even if they become one again', async () => {
    const owner = await newProject(server());
    const second = await join(server(), owner, 'owner');
    const { accept } = await invited(second);
    await owner.patch(`/memberships/${second.user.id}`, { role: 'member' });
    await owner.patch(`/memberships/${second.user.id}`, { role: 'owner' });
    assert.equal(await accept(), 400);
  });

  test('a project name cannot add a header to the invite mail', async () => {
    const owner = await newProject(server(), { name: 'Lumen\r\nBcc: eve@example.com' });
    const { user } = await invited(owner);
    const mail = (await server().mailTo(user.email)).find(({ subject }) =>
      subject.startsWith('Join'),
    );
    assert.equal(mail.bcc, undefined);
  });

  test('a project always keeps an owner, also when two step down at once', async () => {
    const first = await newProject(server());
    assert.equal(
      await first.status('PATCH', `/memberships/${first.user.id}`, { role: 'member' }),
      409,
    );
    assert.equal(await first.status('DELETE', `/memberships/${first.user.id}`), 409);
    const second = await join(server(), first, 'owner');
    const statuses = await Promise.all(
      [first, second].map((owner) => owner.status('DELETE', `/memberships/${owner.user.id}`)),
    );
    assert.deepEqual(statuses.toSorted(), [204, 409]);
    const remaining = statuses[0] === 409 ? first : second;
    assert.equal((await remaining.get('')).ownerId, remaining.user.id);
  });

  test('a role change and a removal take effect at once, and removal unassigns tasks', async () => {
    const owner = await newProject(server());
    const sam = await join(server(), owner, 'member');
    const task = await sam.post('/tasks', { title: 'Fix invites', assigneeId: sam.user.id });
    await owner.patch(`/memberships/${sam.user.id}`, { role: 'viewer' });
    assert.equal(await sam.status('POST', '/tasks', { title: 'No' }), 403);
    await owner.delete(`/memberships/${sam.user.id}`);
    assert.equal(await sam.status('GET', '/tasks'), 404);
    assert.deepEqual(await sam.user.list('/projects'), []);
    assert.equal((await owner.get(`/tasks/${task.id}`)).assigneeId, null);
    assert.equal(
      await owner.status('PATCH', `/tasks/${task.id}`, { assigneeId: sam.user.id }),
      400,
    );
  });

  test('a viewer can leave, and be invited again', async () => {
    const owner = await newProject(server());
    const viewer = await join(server(), owner, 'viewer');
    await viewer.delete(`/memberships/${viewer.user.id}`);
    await join(server(), owner, 'member', viewer.user);
    assert.equal((await viewer.user.list('/projects'))[0].role, 'member');
  });

  test('a deleted project is gone for everyone, with its invites', async () => {
    const owner = await newProject(server());
    const member = await join(server(), owner, 'member');
    const { accept } = await invited(owner);
    await owner.delete('');
    assert.deepEqual(
      [await owner.status('GET', ''), await member.status('GET', '/tasks'), await accept()],
      [404, 404, 400],
    );
    assert.deepEqual(await member.user.list('/projects'), []);
  });
});

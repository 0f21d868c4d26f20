import { readFileSync } from 'node:fs';
import { join, newProject, PASSWORD } from '../../server/test/support/apiClient.js';
import { expect, expectOnServer, test } from '../support/fixtures.js';

test('the profile, the password and the export work from Settings', async ({ device, project }) => {
  const app = await device(project);
  await app.tap('Settings');
  await app.tap(/^Maya Chen/);
  await app.field('Name').fill('Maya C.');
  await app.tap('Save');
  await expectOnServer(project, '/memberships', 'displayName', ['Maya C.']);
  await app.tap(/^Day capacity/);
  await app.choose('4 h');
  await expect.poll(() => project.user.get('/account')).toMatchObject({ dayCapacityMin: 240 });

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(/^Export my data/),
  ]);
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^PK.*account\.json/s);

  await app.tap('Change password');
  await app.field('Current password').fill(PASSWORD);
  await app.field('New password').fill('a new password');
  await app.tap('Save');
  await expect(app.text('Password changed.')).toBeVisible();
});

test('deleting an account offers to hand projects over, tells members, and can be canceled', async ({
  device,
  project,
  server,
}) => {
  const member = await join(server, project, 'member');
  const handed = await join(
    server,
    await newProject(server, { owner: project.user, name: 'Orbit' }),
    'member',
    member.user,
  );
  const [maya, sam] = [await device(project), await device(member)];
  await maya.tap('Settings');
  await maya.tap('Delete account');
  await maya.tap('Hand over Orbit');
  await maya.choose('Sam Okafor');
  await expect(maya.button('Hand over Orbit')).toBeHidden();
  await maya.tap('Delete my account');
  await expect(maya.text('Lumen will be deleted with it')).toBeVisible();
  await maya.tap(maya.page.getByRole('dialog').getByRole('button', { name: 'Delete account' }));
  await expect(sam.text('The project goes with it on Jan 27.')).toBeVisible();
  expect((await handed.get('')).role).toBe('owner');

  await maya.signIn(project.user);
  await maya.tap('Keep my account');
  await expect(sam.text('The project goes with it')).toBeHidden();
});

import { expect, expectOnServer, test } from '../support/fixtures.js';

test('a contact gets a follow-up that shows on Today, and finishing it logs one interaction', async ({
  device,
  project,
}) => {
  await project.post('/contacts', { name: 'Tomás Rivera', tags: ['customer'] });
  const app = await device(project);
  await app.tab('People');
  await app.tap('New contact');
  await app.field('Company').fill('Northwind');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText('Name is required.');
  await app.tap('Close');
  await app.tap('New contact');
  await expect(app.field('Company')).toHaveValue('Northwind');
  await app.field('Name').fill('Lena Park');
  await app.tap('Save');

  await app.tap('Add follow-up');
  await app.field('Note').fill('Ask about the pilot');
  await app.page.getByLabel('Date', { exact: true }).fill('2027-01-06');
  await app.tap('Save');
  await app.tap('Back');
  await expect(app.row('Lena Park')).toContainText('Follow up');
  await app.field('Search people').fill('tomas');
  await expect(app.button(/^(Lena|Tomás)/)).toHaveText([/Tomás/]);

  await app.tab('Today');
  await app.tap(app.checkbox('Complete follow-up with Lena Park'));
  await expectOnServer(project, '/interactions', 'summary', ['Ask about the pilot']);
  await app.tap('Undo');
  await expectOnServer(project, '/interactions', 'summary', []);
});

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures.js';

for (const colorScheme of ['light', 'dark']) {
  test(`the main screens have no serious accessibility fault, in ${colorScheme} mode`, async ({
    device,
    project,
  }) => {
    const app = await device(undefined, { colorScheme });
    const faults = [];
    async function check(landmark) {
      await expect(landmark).toBeVisible();
      const { violations } = await new AxeBuilder({ page: app.page }).analyze();
      for (const { id, nodes } of violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact),
      )) {
        faults.push(
          `${new URL(app.page.url()).pathname} ${id}: ${nodes[0].html.slice(0, 120)} ${nodes[0].failureSummary}`,
        );
      }
    }

    await check(app.button('Sign in'));
    await app.signIn(project.user);
    await check(app.button('New project'));
    await app.tap(/^Try a sample project/);
    await check(app.task('Renew the domain'));
    await app.tap('Capture');
    await app.field('Capture text').fill('Call Lena friday');
    await check(app.button(/^Remove deadline/));
    await app.tap('Close');
    await app.tap('Plan my day');
    await check(app.page.getByRole('img', { name: /^Drag/ }).first());
    await app.tap('Close');
    await app.tap('Roadmap');
    await check(app.page.getByRole('img', { name: 'Drag Private beta' }));
    await app.tap('Back');
    await app.tab('Work');
    await check(app.task('Fix invite emails'));
    await app.tap(app.row('Interview five testers'));
    await check(app.field('Title'));
    expect(faults).toEqual([]);
  });
}

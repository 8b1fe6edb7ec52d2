import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as baseTest } from '../e2e/support/fixtures';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const TRANSITION_DURATION_MS = 600;

export const SEEDED_OWNER_EMAIL = 'owner@example.com';
export const SEEDED_STAFF_EMAIL = 'staff@example.com';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // Scrolling by keyboard focus is a browser's concern; a phone scrolls by touch.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

export const test = baseTest.extend({
  /** Saves the screen as screenshots/<name>.<variant>.png and checks it with axe. */
  captureScreen: async ({ page: appPage }, provide, testInfo) => {
    testInfo.slow();
    const variant = testInfo.project.name.replace('screenshots-', '');
    await provide(async (name, { page = appPage, isLoading = false } = {}) => {
      if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    });
  },

  strings: ({ app }, provide) => provide(app.strings),
});

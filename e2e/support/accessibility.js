import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs all of axe's default rules on the page as it is, in dark and then in light. */
export async function expectNoAxeViolations(page) {
  for (const colorScheme of ['dark', 'light']) {
    // Without transitions, axe measures the final colors.
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${colorScheme} ${id}: ${html}\n${failureSummary}`),
    );
    expect(descriptions).toEqual([]);
  }
}

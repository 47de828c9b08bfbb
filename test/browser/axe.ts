import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Phone } from './phone';

const THEMES = [
  { colorScheme: 'dark', pageColor: 'rgb(11, 14, 20)' },
  { colorScheme: 'light', pageColor: 'rgb(255, 255, 255)' },
] as const;

/** Runs all of axe's default rules on the current page in both themes. A violation fails the test softly. */
export async function expectNoViolations({ page }: Phone, stateName: string) {
  for (const { colorScheme, pageColor } of THEMES) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', pageColor);
    // The app has no frames, and legacy mode avoids opening a second page for each run.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
    expect.soft(failures, `${stateName} in the ${colorScheme} theme`).toEqual([]);
  }
}

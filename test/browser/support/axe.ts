import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** One line for each element that breaks an axe rule, so an accessible page gives `[]`. */
export async function axeViolations(page: Page) {
  // Evaluated through DevTools, because the page's Content-Security-Policy refuses a script tag.
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

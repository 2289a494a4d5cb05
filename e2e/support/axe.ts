import { expect } from '@playwright/test';
import { settled } from './taps';

// The themes differ in colour alone, so the other rules run once.
const RULES = {
  dark: { runOnly: ['color-contrast', 'link-in-text-block'] },
  light: {},
};

/** Fails on any serious or critical fault in what is showing, in either theme. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  for (const [colorScheme, rules] of Object.entries(RULES)) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    // Polled, so that a sheet that is still sliding in is judged once it rests.
    await expect
      .poll(() => page.evaluate(findFaults, rules), {
        message: `axe, ${colorScheme}`,
      })
      .toEqual([]);
  }
}

async function findFaults(rules) {
  const { violations } = await globalThis.axe.run({
    ...rules,
    resultTypes: ['violations'],
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node =>
          `${id}: ${node.failureSummary} in ${node.html.replace(/ class="[^"]*"/g, '')}`,
      ),
    );
}

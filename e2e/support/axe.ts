import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical fault in what is showing, in either theme. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axe.source);
  }
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Polled, so that a sheet that is still sliding in is judged once it rests.
    await expect
      .poll(() => page.evaluate(findFaults), { message: `axe, ${colorScheme}` })
      .toEqual([]);
  }
}

async function findFaults() {
  await new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );
  const { violations } = await globalThis.axe.run({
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

import AxeBuilder from '@axe-core/playwright';

import { ALL_SCENES } from '../../scripts/preview/allScenes';
import { showScene } from '../../scripts/preview/scene';
import { expect, test } from './fixtures';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(node => node.html.slice(0, 200)) }));
}

for (const scene of ALL_SCENES) {
  test(`${scene.name} has no serious axe violation in either theme`, async ({ driver, page }) => {
    await showScene(driver, scene);
    const light = await listSeriousViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page
      .locator('[style*="background-color: rgb(25, 19, 14)"]')
      .first()
      .waitFor({ state: 'attached' });
    const dark = await listSeriousViolations(page);

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}

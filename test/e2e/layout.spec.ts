import { ALL_SCENES } from '../../scripts/preview/allScenes';
import { showScene } from '../../scripts/preview/scene';
import { expect, test } from './fixtures';

const SCENES_WITH_LONG_TEXT = /crowded|dialog|damaged|exceeded|invalid|review|^settings$/;

/** Runs in the page. Lists the texts that reach past a side of the screen, outside a carousel. */
function listTextsOffScreen() {
  const isInCarousel = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || isInCarousel(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (left < 0 || right > window.innerWidth) && !isInCarousel(element);
    })
    .map(element => element.textContent);
}

test.use({ viewport: { width: 320, height: 693 } });

for (const scene of ALL_SCENES.filter(({ name }) => SCENES_WITH_LONG_TEXT.test(name))) {
  test(`${scene.name} fits 320 points at 200% font size`, async ({ driver, page }) => {
    await showScene(driver, scene, 2);

    expect(await page.evaluate(listTextsOffScreen)).toEqual([]);
  });
}

test("Save leaves a custom drink's price error in view at 200% font size", async ({
  driver,
  page,
}) => {
  await driver.open('', { fontScale: 2 });
  await driver.searchDrinks('Ginger Brew');
  await driver.pressButton('Create custom drink');
  await driver.waitForTransitions();
  await driver.getTextbox('Price').fill('9.999');

  await driver.pressButton('Save');
  await driver.waitForTransitions();

  await expect(page.getByText('Use at most two decimals')).toBeInViewport();
});

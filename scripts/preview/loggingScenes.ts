import type { PreviewDriver } from './previewDriver';
import { CROWDED, DAMAGED, FAILING_WRITE, FRESH, TYPICAL, type Scene } from './scene';

async function repeatFirstDrink({ page }: PreviewDriver): Promise<void> {
  await page
    .getByRole('button', { name: /^Log .* again$|^再记一杯/ })
    .first()
    .click();
}

async function editCrowdedEntry(driver: PreviewDriver): Promise<void> {
  await driver.openDay(22);
  await driver.getDrinkRows().first().click();
}

async function openCustomDrinkEditor(driver: PreviewDriver, query: string): Promise<void> {
  await driver.searchDrinks(query);
  await driver.pressButton(driver.t('addDrink.create'));
}

const HOME_SCENES: Scene[] = [
  { name: 'loading', query: 'scenario=loading' },
  { name: 'home-empty', query: FRESH },
  { name: 'home', query: TYPICAL },
  { name: 'home-end', query: TYPICAL, arrange: driver => driver.scrollToEnd() },
  { name: 'home-crowded-six-rows', query: CROWDED, time: '2027-05-31T21:00:00+08:00' },
  { name: 'home-damaged', query: DAMAGED },
  {
    name: 'home-other-month',
    query: TYPICAL,
    arrange: driver => driver.pressButton(driver.t('calendar.previousMonth')),
  },
  {
    name: 'home-month-picker',
    query: TYPICAL,
    arrange: driver => driver.pressButton(/^January 2027$|^2027年1月$/),
  },
  { name: 'home-undo', query: TYPICAL, arrange: repeatFirstDrink },
  { name: 'home-goals-exceeded', query: CROWDED, arrange: repeatFirstDrink },
  { name: 'home-save-failed', query: FAILING_WRITE, arrange: repeatFirstDrink },
];

const DAY_SCENES: Scene[] = [
  { name: 'day-empty', query: FRESH, arrange: driver => driver.openDay(3) },
  { name: 'day-future', query: FRESH, arrange: driver => driver.openDay(23) },
  { name: 'day-crowded', query: CROWDED, arrange: driver => driver.openDay(22) },
  {
    name: 'day-swiped',
    query: TYPICAL,
    arrange: async driver => {
      await driver.openDay(20);
      await driver.swipeLeft(driver.getDrinkRows().first());
    },
  },
];

const ADD_DRINK_SCENES: Scene[] = [
  { name: 'add-popular', query: FRESH, arrange: driver => driver.searchDrinks('') },
  { name: 'add-recent', query: TYPICAL, arrange: driver => driver.searchDrinks('') },
  { name: 'add-crowded', query: CROWDED, arrange: driver => driver.searchDrinks('') },
  { name: 'add-results', query: TYPICAL, arrange: driver => driver.searchDrinks('taro') },
  { name: 'add-no-match', query: FRESH, arrange: driver => driver.searchDrinks('Ginger Brew') },
  {
    name: 'add-no-custom-drinks',
    query: FRESH,
    arrange: async driver => {
      await driver.searchDrinks('');
      await driver.pressRadio(driver.t('addDrink.custom'));
    },
  },
];

const ENTRY_FORM_SCENES: Scene[] = [
  { name: 'form', query: FRESH, arrange: driver => driver.openNewEntry('coco pearl') },
  {
    name: 'form-price-chips',
    query: TYPICAL,
    arrange: async driver => {
      await driver.openNewEntry('synt');
      await driver.getTextbox(driver.t('form.calories')).fill('400');
      await driver.getTextbox(driver.t('form.price')).focus();
    },
  },
  {
    name: 'form-invalid',
    query: FRESH,
    arrange: async driver => {
      await driver.openNewEntry('latte');
      await driver.getTextbox(driver.t('form.price')).fill('9.999');
      await driver.getTextbox(driver.t('form.calories')).fill('3001');
    },
  },
  {
    name: 'form-save-failed',
    query: FAILING_WRITE,
    arrange: async driver => {
      await driver.openNewEntry('mixue lemonade');
      await driver.pressButton(driver.t('actions.save'));
    },
  },
  {
    name: 'form-discard-dialog',
    query: FRESH,
    arrange: async driver => {
      await driver.openNewEntry('latte');
      await driver.getTextbox(driver.t('form.price')).fill('12');
      await driver.pressButton(driver.t('actions.back'));
    },
  },
  { name: 'form-crowded', query: CROWDED, arrange: editCrowdedEntry },
  {
    name: 'form-crowded-end',
    query: CROWDED,
    arrange: async driver => {
      await editCrowdedEntry(driver);
      await driver.pressButton(driver.t('form.moreAddOns'));
      await driver.scrollToEnd();
    },
  },
  {
    name: 'form-delete-dialog',
    query: CROWDED,
    arrange: async driver => {
      await editCrowdedEntry(driver);
      await driver.pressButton(driver.t('actions.delete'));
    },
  },
  {
    name: 'custom-drink',
    query: FRESH,
    arrange: driver => openCustomDrinkEditor(driver, 'Ginger Brew'),
  },
  {
    name: 'custom-drink-invalid',
    query: FRESH,
    arrange: async driver => {
      await openCustomDrinkEditor(driver, 'z'.repeat(41));
      await driver.pressButton(driver.t('actions.save'));
    },
  },
];

export const LOGGING_SCENES = [
  ...HOME_SCENES,
  ...DAY_SCENES,
  ...ADD_DRINK_SCENES,
  ...ENTRY_FORM_SCENES,
];

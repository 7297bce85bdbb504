import type { PreviewDriver } from './previewDriver';
import { CROWDED, FRESH, TYPICAL, type Scene } from './scene';

async function openStats(driver: PreviewDriver, unit: 'week' | 'month' | 'year'): Promise<void> {
  await driver.openTab('Stats');
  await driver.pressRadio(driver.t(`stats.unit.${unit}`));
}

export async function openRecap(driver: PreviewDriver, unit: 'month' | 'year'): Promise<void> {
  await openStats(driver, unit);
  await driver.pressButton(new RegExp(driver.t('recap.invitation')));
}

function openHistory(driver: PreviewDriver): Promise<void> {
  return driver.pressButton(driver.t('history.title'));
}

export const REVIEW_SCENES: Scene[] = [
  { name: 'stats-empty', query: FRESH, arrange: driver => openStats(driver, 'week') },
  {
    name: 'stats-week',
    query: TYPICAL,
    arrange: async driver => {
      await openStats(driver, 'week');
      await driver.pressButton(driver.t('stats.previous.week'));
      await driver.pressButton(/^(Saturday|1月16日).*¥/);
    },
  },
  { name: 'stats-month-crowded', query: CROWDED, arrange: driver => openStats(driver, 'month') },
  {
    name: 'stats-year-average',
    query: CROWDED,
    arrange: async driver => {
      await openStats(driver, 'year');
      await driver.pressButton(driver.t('stats.previous.year'));
      await driver.pressRadio(driver.t('stats.average'));
    },
  },
  {
    name: 'stats-share',
    query: TYPICAL,
    arrange: async driver => {
      await openStats(driver, 'month');
      await driver.page
        .getByText(driver.t('stats.typeShare'))
        .evaluate(title => title.parentElement?.scrollIntoView());
    },
  },
  {
    name: 'stats-end-crowded',
    query: CROWDED,
    arrange: async driver => {
      await openStats(driver, 'month');
      await driver.scrollToEnd();
    },
  },
  {
    name: 'recap-1-cup',
    query: 'sampleEntryCount=1',
    arrange: driver => openRecap(driver, 'month'),
  },
  { name: 'recap-month', query: TYPICAL, arrange: driver => openRecap(driver, 'month') },
  {
    name: 'recap-700-cups',
    query: 'sampleEntryCount=700',
    time: '2027-12-31T21:00:00+08:00',
    arrange: async driver => {
      await openRecap(driver, 'year');
      await driver.page.getByRole('switch').click();
    },
  },
  { name: 'history-empty', query: FRESH, arrange: openHistory },
  { name: 'history', query: TYPICAL, arrange: openHistory },
  {
    name: 'history-brand',
    query: TYPICAL,
    arrange: async driver => {
      await openStats(driver, 'month');
      await driver.pressButton(/^1\. /);
    },
  },
  {
    name: 'history-no-match',
    query: TYPICAL,
    arrange: async driver => {
      await openHistory(driver);
      await driver.getTextbox(driver.t('history.search')).fill('zzz');
    },
  },
];

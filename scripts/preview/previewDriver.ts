import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '../../src/domain/types';
import { TRANSLATORS } from '../../src/i18n/translators';

export const TIME_ZONE = 'Asia/Shanghai';
export const LOCALES: Record<Language, string> = { en: 'en-US', zh: 'zh-CN' };
const DEFAULT_TIME = '2027-01-22T15:20:00+08:00';
/** Long enough for every transition and dialog animation to end. */
const TRANSITION_TIMEOUT_MS = 450;

type OpenOptions = { time?: string; fontScale?: number };

/** Runs in the page. react-native-web ignores the system font size, so this scales the CSS. */
function scaleFonts(fontScale: number): void {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  const overrides = rules
    .filter(rule => rule instanceof CSSStyleRule)
    .flatMap(({ selectorText, style }) =>
      ['font-size', 'line-height']
        .filter(property => selectorText.startsWith('.r-') && style.getPropertyValue(property))
        .map(
          property => `${selectorText}:not([data-testid="recap-picture"] *) {
            ${property}: calc(${style.getPropertyValue(property)} * ${fontScale});
          }`,
        ),
    );
  document.head.insertAdjacentHTML('beforeend', `<style>${overrides.join('')}</style>`);
}

/** Operates the preview through accessible names, in either language. */
export class PreviewDriver {
  readonly page: Page;
  readonly t: TFunction;

  constructor(page: Page, language: Language) {
    this.page = page;
    this.t = TRANSLATORS[language].t;
  }

  /** Opens the preview with a phone's safe areas and a clock that starts at a fixed time. */
  async open(query: string, { time = DEFAULT_TIME, fontScale }: OpenOptions = {}): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const hasNotch = (this.page.viewportSize()?.height ?? 0) > 700;
    const insets = hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.clock.install({ time: new Date(time) });
    await this.page.goto(`/?${query}`);
    await this.page.locator('#root svg').first().waitFor();
    if (fontScale) {
      await this.page.evaluate(scaleFonts, fontScale);
      // The app measures the larger text, and then moves its controls.
      await this.waitForTransitions();
    }
  }

  async waitForTransitions(): Promise<void> {
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    });
    await this.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getTextbox(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressRadio(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openTab(name: 'Home' | 'Stats' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`) }).click();
  }

  async openDay(dayOfMonth: number): Promise<void> {
    await this.pressButton(new RegExp(`^(\\w+ ${dayOfMonth},|\\d+月${dayOfMonth}日，)`));
  }

  /** Rows are the only buttons whose names include calories. */
  getDrinkRows(): Locator {
    return this.page.getByRole('button', { name: /, [\d,]+ (kcal|千卡)/ });
  }

  async searchDrinks(query: string): Promise<void> {
    await this.pressButton(this.t('tabs.addToday'));
    await this.getTextbox(this.t('addDrink.search')).fill(query);
  }

  async openNewEntry(query: string): Promise<void> {
    await this.searchDrinks(query);
    await this.getDrinkRows().first().click();
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const box = (await row.boundingBox())!;
    const y = box.y + 30;
    await this.page.mouse.move(box.x + box.width - 20, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 40, y, { steps: 8 });
    await this.page.mouse.up();
  }

  async scrollToEnd(): Promise<void> {
    await this.page.evaluate(() => {
      for (const element of document.querySelectorAll('div')) {
        if (getComputedStyle(element).overflowY === 'auto') {
          element.scrollTop = element.scrollHeight;
        }
      }
    });
  }

  async openBackup(): Promise<void> {
    await this.openTab('Settings');
    await this.pressButton(this.t('backup.title'));
  }

  /** Requires the backup screen. */
  async pickFile(name: string, content: string | Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.t('backup.restore'));
    await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
    await this.page.getByText(name).waitFor();
  }
}

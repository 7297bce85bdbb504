import { getBrandLabel } from '../domain/brands';
import { getNameLabel } from '../domain/catalog';
import { getPeriod, type Period } from '../domain/periods';
import type { Metric } from '../domain/totals';
import type { DateKey, Entry, Language } from '../domain/types';
import { formatDate, formatPeriod, type DateStyle } from './dateFormats';
import { formatDecimal, formatInteger, formatMoney } from './numberFormats';
import { TRANSLATORS } from './translators';

/** Formats values for one language, currency symbol and current date. */
export type Formatter = {
  language: Language;
  currency: string;
  formatMoney(cents: number): string;
  formatKcal(kcal: number): string;
  formatCups(cupCount: number): string;
  formatMetric(metric: Metric, value: number): string;
  formatDate(dateKey: DateKey, style: DateStyle): string;
  formatDay(dateKey: DateKey): string;
  formatPeriod(period: Period): string;
  formatBrand(brand: string): string;
  formatName(drink: Pick<Entry, 'drinkId' | 'name'>): string;
};

export function createFormatter(
  language: Language,
  currency: string,
  todayKey: DateKey,
): Formatter {
  const { t } = TRANSLATORS[language];
  const metricFormats: Record<Metric, (value: number) => string> = {
    spendCents: cents => formatMoney(cents, currency),
    kcal: kcal => t('units.kcal', { value: formatInteger(kcal) }),
    cupCount: count => t('units.cups', { count, value: formatDecimal(count) }),
  };
  return {
    language,
    currency,
    formatMoney: metricFormats.spendCents,
    formatKcal: metricFormats.kcal,
    formatCups: metricFormats.cupCount,
    formatMetric: (metric, value) => metricFormats[metric](value),
    formatDate: (dateKey, style) => formatDate(dateKey, style, language),
    formatDay: dateKey => formatPeriod(getPeriod('day', dateKey), language, todayKey),
    formatPeriod: period => formatPeriod(period, language, todayKey),
    formatBrand: brand => getBrandLabel(brand, language),
    formatName: drink => getNameLabel(drink, language),
  };
}

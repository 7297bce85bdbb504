// The statistics, computed day by day in UTC without any code of the app.
import { addUtcDays } from './support';

function getPeriodKey(unit, dateKey) {
  if (unit === 'week') {
    return addUtcDays(dateKey, -((new Date(dateKey).getUTCDay() + 6) % 7));
  }
  return dateKey.slice(0, unit === 'month' ? 7 : 4);
}

function listDays(unit, dateKey) {
  const radius = unit === 'year' ? 366 : 31;
  return Array.from({ length: radius * 2 + 1 }, (_, index) =>
    addUtcDays(dateKey, index - radius),
  ).filter(day => getPeriodKey(unit, day) === getPeriodKey(unit, dateKey));
}

function sumDays(entries, days, divisor = 1) {
  const matches = entries.filter(entry => days.includes(entry.dateKey));
  return {
    spendCents: matches.reduce((sum, entry) => sum + entry.priceCents, 0) / divisor,
    kcal: matches.reduce((sum, entry) => sum + entry.kcal, 0) / divisor,
    cupCount: matches.length / divisor,
  };
}

export function recomputeStatistics(entries, { unit, mode, dateKey, todayKey }) {
  const countElapsed = days => days.filter(day => day <= todayKey).length;
  const getFigures = days =>
    sumDays(entries, days, mode === 'average' ? countElapsed(days) || 1 : 1);

  const days = listDays(unit, dateKey);
  const previousDays = listDays(unit, addUtcDays(days[0], -1));
  const comparedDays = days.includes(todayKey)
    ? previousDays.slice(0, countElapsed(days))
    : previousDays;
  const previousFigures = getFigures(comparedDays);
  const bucketFigures =
    unit === 'year'
      ? days.filter(day => day.endsWith('-01')).map(day => getFigures(listDays('month', day)))
      : days.map(day => sumDays(entries, [day]));
  return {
    figures: getFigures(days),
    previousFigures: previousFigures.cupCount > 0 ? previousFigures : null,
    elapsedDayCount: countElapsed(days),
    comparedDayCount: comparedDays.length,
    buckets: bucketFigures.map(figures => ({ figures })),
  };
}

export function recomputeBreakdown(entries, unit, dateKey) {
  const days = listDays(unit, dateKey);
  const sumMatches = isMatch => sumDays(entries.filter(isMatch), days);
  const getBrand = entry => entry.brand.replace('喜茶', 'heytea').toLowerCase();
  return {
    cupCount: sumDays(entries, days).cupCount,
    typeShares: ['milk_tea', 'coffee', 'other'].map(type => ({
      type,
      cupCount: sumMatches(entry => entry.type === type).cupCount,
    })),
    topBrands: [...new Set(entries.map(getBrand))]
      .map(brand => sumMatches(entry => getBrand(entry) === brand))
      .map(({ cupCount, spendCents }) => ({ cupCount, spendCents }))
      .filter(brand => brand.cupCount > 0)
      .sort((left, right) => right.cupCount - left.cupCount || right.spendCents - left.spendCents)
      .slice(0, 10),
  };
}

// English and Chinese write digits alike. The formats are reused, since creating one is slow.
const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const DECIMAL_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const CENTS_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(Math.round(value));
}

/** At most two decimals. */
export function formatDecimal(value: number): string {
  return DECIMAL_FORMAT.format(value);
}

/** `¥15`, `¥9.90`, `¥1,234.50`. A fractional number of cents is rounded. */
export function formatMoney(cents: number, currency: string): string {
  const roundedCents = Math.round(cents);
  const numberFormat = roundedCents % 100 === 0 ? INTEGER_FORMAT : CENTS_FORMAT;
  return currency + numberFormat.format(roundedCents / 100);
}

import { memoizeByText } from './memoize';

// White space, combining accents, zero-width characters and the separators found inside names.
const IGNORED_CHARACTERS = /[\s\u0300-\u036f\u200b\ufeff'’·・-]/g;

/** The form in which text is compared: without case, width, accents, spaces or separators. */
export function normalizeText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** `normalizeText` with a cache, for the few names that repeat throughout the log. */
export const normalizeName = memoizeByText(normalizeText);

/** Splits a query at white space into normalized terms. */
export function splitTerms(query: string): string[] {
  return query
    .split(/\s+/)
    .map(normalizeText)
    .filter(term => term !== '');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Orders by UTF-16 code units, which is chronological for date keys and timestamps. */
export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Replaces each unpaired surrogate, which UTF-8 cannot encode, with U+FFFD. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATES, match => (match.length === 2 ? match : '\ufffd'));
}

import { normalizeText } from '../../text';

/** Marks that stand for an empty cell. */
const PLACEHOLDER = /^(?:[-–—/]*|n\/a|null)$/i;
const IGNORED_PUNCTUATION = /[_*:]|[.。]$/g;

/** The form in which column titles and option words are compared. */
export function normalizeKeyword(text: string): string {
  return normalizeText(text).replace(IGNORED_PUNCTUATION, '');
}

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text.trim());
}

/** Splits a comma-separated list of words into keywords. */
export function listKeywords(words: string): string[] {
  return words.split(',').map(normalizeKeyword);
}

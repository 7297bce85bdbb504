// Reads the syrup and add-on cells. What the drink's type does not allow counts as unknown.
import { MAX_ADD_ON_COUNT, MAX_SYRUP_PUMPS } from '../../limits';
import { isOptionAllowed, OPTIONS, type OptionKind } from '../../options';
import type { DrinkType, Serving } from '../../types';
import { isPlaceholder, listKeywords, normalizeKeyword } from './vocabulary';

export type SyrupCell = Pick<Serving, 'syrupId' | 'syrupPumps'> & { unknownText: string };
export type AddOnsCell = Pick<Serving, 'addOnIds'> & { unknownText: string };

const OPTIONS_BY_KEYWORD = new Map(
  OPTIONS.flatMap(option =>
    [option.id, option.label.en, option.label.zh, ...option.aliases].map(
      word => [`${option.kind} ${normalizeKeyword(word)}`, option] as const,
    ),
  ),
);
const NONE_KEYWORDS = new Set(listKeywords('none,no,无,不加,没有'));
const LIST_SEPARATOR = /[|,，、;；/+＋&\n]| and /;
const PUMP_COUNT = /\(?(?:[x×*] ?)?(\d+) ?(?:x|pumps?(?: of)?|泵|下|份)?\)?/i;

function isNone(text: string): boolean {
  return isPlaceholder(text) || NONE_KEYWORDS.has(normalizeKeyword(text));
}

function findOptionId(kind: OptionKind, word: string, type: DrinkType): string | null {
  const option = OPTIONS_BY_KEYWORD.get(`${kind} ${normalizeKeyword(word)}`);
  return option && isOptionAllowed(option, type) ? option.id : null;
}

/** A syrup without a count has one pump. */
export function parseSyrupCell(cell: string, type: DrinkType): SyrupCell {
  const text = cell.normalize('NFKC');
  const syrupPumps = Number(PUMP_COUNT.exec(text)?.[1] ?? 1);
  const syrupId = findOptionId('syrup', text.replace(PUMP_COUNT, ''), type);
  return syrupId !== null && syrupPumps <= MAX_SYRUP_PUMPS
    ? { syrupId, syrupPumps, unknownText: '' }
    : { syrupId: null, syrupPumps: 0, unknownText: isNone(cell) ? '' : cell.trim() };
}

/** Splits at spaces only if that gives known add-ons, as in `珍珠 布丁`. */
function splitAtSpaces(text: string, type: DrinkType): string[] {
  const isKnown = (word: string): boolean => findOptionId('addon', word, type) !== null;
  const words = text.split(/\s+/);
  return !isKnown(text) && words.every(isKnown) ? words : [text];
}

/** A repeated add-on, and any beyond the limit, also count as unknown. */
export function parseAddOnsCell(cell: string, type: DrinkType): AddOnsCell {
  const addOnIds: string[] = [];
  const unknownWords: string[] = [];
  const words = cell
    .split(LIST_SEPARATOR)
    .filter(word => !isNone(word))
    .flatMap(word => splitAtSpaces(word.trim(), type));
  for (const word of words) {
    const id = findOptionId('addon', word, type);
    if (id !== null && !addOnIds.includes(id) && addOnIds.length < MAX_ADD_ON_COUNT) {
      addOnIds.push(id);
    } else {
      unknownWords.push(word);
    }
  }
  return { addOnIds, unknownText: unknownWords.join(', ') };
}

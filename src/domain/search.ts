import type { DrinkKey } from './drinkUsage';
import { groupByKey } from './groupByKey';
import { memoizeByReference } from './memoize';
import type { SearchDocument, SearchIndex } from './searchIndex';
import { splitTerms } from './text';

// A lower score ranks higher. The index of the matching field (0 to 2) is added to these.
const EXACT_SCORE = 0;
const PREFIX_SCORE = 3;
const SUBSTRING_SCORE = 6;
const NO_MATCH = Infinity;
/** Ranks a match in pieces just below an equally good match of the whole query. */
const SPLIT_PENALTY = 0.5;

/** A term as it appears in a document's text: inside, at the start of, and as a whole spelling. */
type Pattern = { substring: string; prefix: string; exact: string };

function createPattern(term: string): Pattern {
  return { substring: term, prefix: `\n${term}`, exact: `\n${term}\n` };
}

/** The fields are in order of weight, so the first match of a kind is the best one. */
function scorePattern(
  { text, aliasOffset, pinyinOffset }: SearchDocument,
  pattern: Pattern,
): number {
  let offset = text.indexOf(pattern.substring);
  if (offset < 0) {
    return NO_MATCH;
  }
  let score = SUBSTRING_SCORE;
  const prefixOffset = text.indexOf(pattern.prefix);
  if (prefixOffset >= 0) {
    const exactOffset = text.indexOf(pattern.exact, prefixOffset);
    score = exactOffset >= 0 ? EXACT_SCORE : PREFIX_SCORE;
    offset = exactOffset >= 0 ? exactOffset : prefixOffset;
  }
  return score + (offset >= aliasOffset ? 1 : 0) + (offset >= pinyinOffset ? 1 : 0);
}

function createScorer(terms: string[]): (document: SearchDocument) => number {
  const query = terms.join('');
  const wholePattern = createPattern(query);
  const termPatterns = terms.map(createPattern);
  /** What follows the brand in a query such as 瑞幸生椰 or luckinlatte. */
  const listRestPatterns = memoizeByReference((brandPrefixes: string[]) =>
    brandPrefixes
      .filter(prefix => query.length > prefix.length && query.startsWith(prefix))
      .map(prefix => createPattern(query.slice(prefix.length))),
  );
  return document => {
    const wholeScore = scorePattern(document, wholePattern);
    if (wholeScore !== NO_MATCH) {
      return wholeScore;
    }
    // Every term must match, so the worst one sets the score.
    let score = EXACT_SCORE;
    for (const pattern of termPatterns) {
      score = Math.max(score, scorePattern(document, pattern));
      if (score === NO_MATCH) {
        break;
      }
    }
    for (const pattern of listRestPatterns(document.brandPrefixes)) {
      score = Math.min(score, scorePattern(document, pattern));
    }
    return score + SPLIT_PENALTY;
  };
}

function rankDocuments(documents: SearchDocument[], terms: string[]): DrinkKey[] {
  const documentsByScore = groupByKey(documents, createScorer(terms));
  documentsByScore.delete(NO_MATCH);
  return [...documentsByScore]
    .sort(([leftScore], [rightScore]) => leftScore - rightScore)
    .flatMap(([, matches]) => matches.map(document => document.drinkKey));
}

/** Drinks that the user has logged rank first; then exact, prefix and substring matches. */
export function searchDrinks(index: SearchIndex, query: string): DrinkKey[] {
  const terms = splitTerms(query);
  if (terms.length === 0) {
    return [];
  }
  return [...rankDocuments(index.logged, terms), ...rankDocuments(index.unlogged, terms)];
}

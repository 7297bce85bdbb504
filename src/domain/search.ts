import type { DrinkKey } from './drinkUsage';
import { groupByKey } from './groupByKey';
import type { SearchDocument, SearchIndex } from './searchIndex';
import { splitTerms } from './text';

// A lower score ranks higher. The index of the matching field (0 to 2) is added to these.
const EXACT_SCORE = 0;
const PREFIX_SCORE = 3;
const SUBSTRING_SCORE = 6;
const NO_MATCH = Infinity;
/** Ranks a match in pieces just below an equally good match of the whole query. */
const SPLIT_PENALTY = 0.5;

function scoreSpelling(spelling: string, term: string): number {
  const index = spelling.indexOf(term);
  if (index === 0) {
    return spelling.length === term.length ? EXACT_SCORE : PREFIX_SCORE;
  }
  return index > 0 ? SUBSTRING_SCORE : NO_MATCH;
}

function scoreTerm(document: SearchDocument, term: string): number {
  let bestScore = NO_MATCH;
  if (document.text.includes(term)) {
    document.fields.forEach((spellings, fieldIndex) => {
      for (const spelling of spellings) {
        bestScore = Math.min(bestScore, scoreSpelling(spelling, term) + fieldIndex);
      }
    });
  }
  return bestScore;
}

/** Scores a brand followed by a name, such as 瑞幸生椰 or luckinlatte. */
function scoreAfterBrand(document: SearchDocument, query: string): number {
  let bestScore = NO_MATCH;
  for (const prefix of document.brandPrefixes) {
    if (query.length > prefix.length && query.startsWith(prefix)) {
      bestScore = Math.min(bestScore, scoreTerm(document, query.slice(prefix.length)));
    }
  }
  return bestScore;
}

function scoreDocument(document: SearchDocument, query: string, terms: string[]): number {
  const wholeScore = scoreTerm(document, query);
  if (wholeScore !== NO_MATCH) {
    return wholeScore;
  }
  const allTermsScore =
    terms.length > 1 ? Math.max(...terms.map(term => scoreTerm(document, term))) : NO_MATCH;
  return Math.min(allTermsScore, scoreAfterBrand(document, query)) + SPLIT_PENALTY;
}

function rankDocuments(documents: SearchDocument[], terms: string[]): DrinkKey[] {
  const query = terms.join('');
  const documentsByScore = groupByKey(documents, document => scoreDocument(document, query, terms));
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

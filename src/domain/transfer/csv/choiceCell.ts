// Reads the cells that hold one of a fixed set of codes: as the code, as the app's label in either
// language, or as shops word it.
import {
  ICE_LABELS,
  MILK_LABELS,
  SIZE_LABELS,
  SWEETNESS_LABELS,
  TYPE_LABELS,
} from '../../servingLabels';
import type { LocalizedText } from '../../types';
import { listKeywords, normalizeKeyword } from './vocabulary';

/** Returns null for an unknown word. */
export type ChoiceParser<Code> = (cell: string) => Code | null;

/** `optionalSuffix` matches what may follow any of the words, such as "sugar" or 糖. */
function createChoiceParser<Code extends string>(
  labels: Record<Code, LocalizedText>,
  synonyms: Record<Code, string>,
  optionalSuffix: RegExp,
): ChoiceParser<Code> {
  const codesByStem = new Map<string, Code>();
  const getStem = (keyword: string): string => keyword.replace(optionalSuffix, '') || keyword;
  for (const code of Object.keys(labels) as Code[]) {
    const words = [code, labels[code].en, labels[code].zh, synonyms[code]].join(',');
    listKeywords(words).forEach(keyword => codesByStem.set(getStem(keyword), code));
  }
  return cell => codesByStem.get(getStem(normalizeKeyword(cell))) ?? null;
}

export const parseTypeCell = createChoiceParser(
  TYPE_LABELS,
  {
    milk_tea: 'bubble tea,boba,boba tea,轻乳茶,鲜奶茶',
    coffee: 'espresso',
    other: 'others,tea,fruit tea,juice,soda,smoothie,其它,茶,果茶,水果茶,纯茶,柠檬茶,果汁',
  },
  /(?:drinks?|类)$/,
);

export const parseSizeCell = createChoiceParser(
  SIZE_LABELS,
  {
    small: 's,sm,short,tall',
    medium: 'm,med,regular,standard,grande,标准',
    large: 'l,lg,big,venti',
    xl: 'x-large,trenta,特大',
  },
  /(?:cup|size|杯)$/,
);

export const parseSweetnessCell = createChoiceParser(
  SWEETNESS_LABELS,
  {
    none: '0,0%,zero,unsweetened,sugar-free,不加糖,不另外加糖,不额外加糖,零糖',
    30: '0.3,light,3分,微糖,少少糖',
    50: '0.5,half,5分,半糖',
    70: '0.7,less,7分,少糖',
    full: '100,100%,regular,normal,standard,十分,10分,正常,标准,满糖',
  },
  /(?:sugar|sweet|sweetness|糖|甜)$/,
);

export const parseIceCell = createChoiceParser(
  ICE_LABELS,
  {
    hot: '烫,加热',
    warm: 'room temperature,温热,常温',
    no_ice: 'none,0,0%,without,无冰,不加冰,走冰',
    less: 'light,easy,little,half,50%,微冰,少少冰',
    normal: 'regular,standard,full,100%,ice,iced,cold,冰,冰饮,冰的,冷,加冰,标准',
  },
  /(?:ice|冰|饮|的)$/,
);

export const parseMilkCell = createChoiceParser(
  MILK_LABELS,
  {
    none: 'black,无,不加',
    whole: 'milk,full fat,full cream,fresh,regular,dairy,牛奶,鲜奶,鲜牛奶,纯牛奶',
    skim: 'skimmed,nonfat,fat-free',
    oat: 'oats',
    creamer: 'non-dairy creamer,奶精',
    coconut: '椰浆,厚椰乳,生椰乳',
  },
  /(?:milk|牛?奶|乳)$/,
);

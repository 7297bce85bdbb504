// The normalized spellings under which searches find a brand or a Chinese name.
import { findBrand, listBrandNames, type Brand } from './brands';
import { memoizeByReference } from './memoize';
import { normalizeText } from './text';

export type BrandSpellings = { names: string[]; pinyin: string[]; prefixes: string[] };

/** The joined syllables and their initials: `sheng ye` gives `shengye` and `sy`. */
export function listPinyinSpellings(pinyin: string): string[] {
  const syllables = pinyin.split(' ');
  return [syllables.join(''), syllables.map(syllable => syllable[0]).join('')];
}

export const getBrandSpellings = memoizeByReference((brand: Brand): BrandSpellings => {
  const names = listBrandNames(brand).map(normalizeText);
  const syllables = brand.pinyin.split(' ');
  // People shorten a brand to its first two syllables: ruixing for 瑞幸咖啡.
  const shortSyllables = syllables.slice(0, 2);
  return {
    names,
    pinyin: [...listPinyinSpellings(brand.pinyin), shortSyllables.join('')],
    prefixes: [...names, syllables.join(''), shortSyllables.join('')],
  };
});

export function getTypedBrandSpellings(brandName: string): BrandSpellings {
  const brand = findBrand(brandName);
  const names = [normalizeText(brandName)];
  return brand ? getBrandSpellings(brand) : { names, pinyin: [], prefixes: names };
}

const SILHOUETTES = ['cup', 'mug', 'glass'] as const;

export const LIQUID_COLORS = {
  milk_tea: '#E2B283',
  brown_sugar: '#C48A55',
  pale_milk_tea: '#EBD9AE',
  thai_tea: '#EE9A55',
  black_tea: '#B9602F',
  oolong: '#E0A84E',
  green_tea: '#D9DC8C',
  matcha: '#A3C57A',
  avocado: '#C5D990',
  lime: '#B9D98B',
  lemon: '#F8E485',
  mango: '#FBC552',
  orange: '#F9A348',
  peach: '#F9C2A4',
  strawberry: '#F4A3AE',
  watermelon: '#F07C74',
  berry: '#C9587C',
  grape: '#B784C9',
  taro: '#C8B1DC',
  milk: '#F7EEDD',
  water: '#D5EAF0',
  caramel: '#CF9A5C',
  latte: '#B98355',
  chocolate: '#8A5A3C',
  espresso: '#6A3E24',
  cola: '#55301F',
} as const;

export type Silhouette = (typeof SILHOUETTES)[number];
export type Liquid = keyof typeof LIQUID_COLORS;
export type ImageKey = `${Silhouette}/${Liquid}`;

/** How an add-on is drawn in the cup. */
export type ToppingShape = 'pearls' | 'jelly' | 'foam';

/** Returns null for a key that this version cannot draw, such as one from a newer version. */
export function parseImageKey(imageKey: string): { silhouette: Silhouette; liquid: Liquid } | null {
  const [silhouetteName, liquidName = ''] = imageKey.split('/');
  const silhouette = SILHOUETTES.find(name => name === silhouetteName);
  return silhouette && Object.hasOwn(LIQUID_COLORS, liquidName)
    ? { silhouette, liquid: liquidName as Liquid }
    : null;
}

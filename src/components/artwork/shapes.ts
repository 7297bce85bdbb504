// Paths in a 64 × 64 view box. Each fill already fits its vessel, so nothing needs a clip path.
import type { Liquid, Silhouette } from '../../domain/artwork';
import type { DrinkType } from '../../domain/types';

export const INK = '#4A2C1A';
export const VESSEL = '#FFFDF9';

export const DEFAULT_IMAGES: Record<DrinkType, { silhouette: Silhouette; liquid: Liquid }> = {
  milk_tea: { silhouette: 'cup', liquid: 'milk_tea' },
  coffee: { silhouette: 'mug', liquid: 'espresso' },
  other: { silhouette: 'glass', liquid: 'lime' },
};

type VesselShape = {
  body: string;
  liquid: string;
  foam: string;
  /** Moves the ice and toppings, which are drawn for the tall cup, into this vessel. */
  contentsTransform?: string;
};

export const VESSEL_SHAPES: Record<Silhouette, VesselShape> = {
  cup: {
    body: 'M16 19h32l-3.6 37a4.5 4.5 0 0 1-4.5 4H24.1a4.5 4.5 0 0 1-4.5-4Z',
    liquid: 'M16.6 25q7.7 2.5 15.4 0t15.4 0l-3 31a4.5 4.5 0 0 1-4.5 4H24.1a4.5 4.5 0 0 1-4.5-4Z',
    foam: 'M16.2 21h31.6l-1 9q-7.4-2.5-14.8 0t-14.8 0Z',
  },
  mug: {
    body: 'M11 25h35v17a14 14 0 0 1-14 14h-7a14 14 0 0 1-14-14Z',
    liquid: 'M11 28q10.5 3.5 21 1t14-.5V42a14 14 0 0 1-14 14h-7a14 14 0 0 1-14-14Z',
    foam: 'M11 25h35v8.5q-7-2.5-14 .5t-21-1.5Z',
    contentsTransform: 'translate(3 7.5) scale(.8)',
  },
  glass: {
    body: 'M18 17h28v37a6 6 0 0 1-6 6H24a6 6 0 0 1-6-6Z',
    liquid: 'M18 25q7 2.5 14 0t14 0v29a6 6 0 0 1-6 6H24a6 6 0 0 1-6-6Z',
    foam: 'M18 20h28v9q-7-2.5-14 0t-14 0Z',
  },
};

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0`;
}

export const PEARLS_PATH = (
  [
    [25, 55],
    [32, 55.5],
    [39, 55],
    [28.4, 49.5],
    [35.6, 49.5],
  ] as const
)
  .map(([centerX, centerY]) => createCirclePath(centerX, centerY, 2.7))
  .join('');

// Squares that a round stroke turns into rounded cubes.
export const ICE_CUBE_PATHS = ['M24.2 33.8l4-1 1 4-4 1Z', 'M35.8 36.4l3.6 1-1 3.6-3.6-1Z'] as const;
export const JELLY_PATH =
  'M23.5 52.5l3-.6.6 3-3 .6ZM30.7 53l3 .4-.4 3-3-.4ZM37.5 51.6l3 .7-.7 3-3-.7Z';

const STRAW_COLORS: Partial<Record<Liquid, string>> = {
  grape: '#8FC08A',
  taro: '#8FC08A',
  berry: '#8FC08A',
  strawberry: '#8FC08A',
  peach: '#8FC08A',
  mango: '#8FC08A',
  pale_milk_tea: '#8FA8CF',
  milk: '#8FA8CF',
  latte: '#8FA8CF',
  espresso: '#8FA8CF',
};

export function getStrawColor(liquid: Liquid): string {
  return STRAW_COLORS[liquid] ?? '#E8836B';
}

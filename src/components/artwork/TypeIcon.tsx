import { memo, type ReactNode } from 'react';

import type { DrinkType } from '../../domain/types';
import { CupArtwork, type DrawnDrink } from './CupArtwork';

export const TYPE_DRINKS: Record<DrinkType, DrawnDrink> = {
  milk_tea: { type: 'milk_tea', imageKey: null, ice: 'normal', addOnIds: ['tapioca-pearls'] },
  coffee: { type: 'coffee', imageKey: null },
  other: { type: 'other', imageKey: null, ice: 'normal' },
};

type Props = { type: DrinkType; size: number };

/** The one fixed icon of each type, told apart by shape. */
export const TypeIcon = memo(function TypeIconBase({ type, size }: Props): ReactNode {
  return <CupArtwork drink={TYPE_DRINKS[type]} size={size} />;
});

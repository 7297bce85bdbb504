import type { ReactNode } from 'react';

import { getDrawnDrink } from '../../domain/entryDraft';
import type { Prefill } from '../../domain/prefill';
import { ICE_LABELS, SIZE_LABELS, SWEETNESS_LABELS } from '../../domain/servingLabels';
import { useFormatter } from '../../hooks/useFormatter';
import { DrinkRow } from './DrinkRow';

type Props = { prefill: Prefill; rating: number | null; onPress: () => void };

/** A drink, with the options and figures that a new entry for it starts with. */
export function PrefillRow({ prefill, rating, onPress }: Props): ReactNode {
  const { formatName, formatBrand, language } = useFormatter();
  const { size, sweetness, ice } = prefill.serving;
  return (
    <DrinkRow
      drink={getDrawnDrink(prefill)}
      name={formatName(prefill.drink)}
      details={[
        formatBrand(prefill.drink.brand),
        SIZE_LABELS[size][language],
        SWEETNESS_LABELS[sweetness][language],
        ...(ice === 'normal' ? [] : [ICE_LABELS[ice][language]]),
      ]}
      priceCents={prefill.priceCents}
      kcal={prefill.kcal}
      rating={rating}
      onPress={onPress}
    />
  );
}

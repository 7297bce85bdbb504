import { memo, type ReactNode } from 'react';

import type { DrinkKey } from '../../domain/drinkUsage';
import { useAppSelector } from '../../hooks/redux';
import { selectLatestRating, selectPrefill } from '../../state/drinkSelectors';
import { PrefillRow } from '../drinks/PrefillRow';

type Props = { drinkKey: DrinkKey; onPress: (drinkKey: DrinkKey) => void };

export const DrinkResultRow = memo(function DrinkResultRowBase({
  drinkKey,
  onPress,
}: Props): ReactNode {
  const prefill = useAppSelector(state => selectPrefill(state, drinkKey));
  const rating = useAppSelector(state => selectLatestRating(state, drinkKey));
  return (
    prefill && <PrefillRow prefill={prefill} rating={rating} onPress={() => onPress(drinkKey)} />
  );
});

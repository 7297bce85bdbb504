import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DrinkKey } from '../../domain/drinkUsage';
import { useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { selectRecentPrices } from '../../state/drinkSelectors';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../Chip';

type Props = { drinkKey: DrinkKey; onSelect: (priceCents: number) => void };

export function PriceChips({ drinkKey, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const prices = useAppSelector(state => selectRecentPrices(state, drinkKey));
  return (
    <View style={styles.chips}>
      {prices.map(cents => (
        <Chip key={cents} label={formatMoney(cents)} onPress={() => onSelect(cents)} />
      ))}
      <Chip label={t('form.treat')} leadingGlyph={Gift} onPress={() => onSelect(0)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});

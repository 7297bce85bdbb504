import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrandTotals } from '../../domain/breakdown';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const HIGHLIGHTED_RANK_COUNT = 3;

type Props = { brands: BrandTotals[]; onOpenBrand: (brand: string) => void };

export function BrandRanking({ brands, onOpenBrand }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBrand, formatCups, formatMoney } = useFormatter();
  const maxCupCount = brands[0]?.cupCount ?? 1;

  return (
    <Card title={t('stats.topBrands')} style={styles.card}>
      {brands.map(({ brand, cupCount, spendCents }, index) => {
        const [name, cups, spend] = [
          formatBrand(brand),
          formatCups(cupCount),
          formatMoney(spendCents),
        ];
        const backgroundColor =
          index < HIGHLIGHTED_RANK_COUNT ? colors.primaryContainer : colors.surfaceContainer;
        return (
          <Touchable
            key={index}
            aria-label={`${index + 1}. ${name}, ${cups}, ${spend}`}
            onPress={() => onOpenBrand(brand)}
            style={styles.row}
          >
            <View style={[styles.rank, { backgroundColor }]}>
              <Text variant="label">{index + 1}</Text>
            </View>
            <View style={styles.details}>
              <View style={styles.texts}>
                <Text variant="label" style={styles.text}>
                  {name}
                </Text>
                <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
                  <Text variant="captionStrong">{cups}</Text>
                  {` · ${spend}`}
                </Text>
              </View>
              <ProgressBar fraction={cupCount / maxCupCount} color="milk_tea" />
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rank: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  details: { flex: 1, gap: SPACING.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});

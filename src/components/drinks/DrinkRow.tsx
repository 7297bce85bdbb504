import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/tokens';
import type { DrawnDrink } from '../artwork/CupArtwork';
import { DrinkThumbnail } from '../artwork/DrinkThumbnail';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RatingBadge } from './RatingBadge';

const MAX_UNBROKEN_LENGTH = 12;

type Props = {
  drink: DrawnDrink;
  name: string;
  /** The brand, and the time or options. */
  details: string[];
  note?: string;
  priceCents: number | null;
  kcal: number;
  rating: number | null;
  onPress: () => void;
  /** Offered to screen readers, whose users cannot swipe the row. */
  onDelete?: () => void;
};

/** Keeps a short detail such as "Less ice" on one line. */
function preventLineBreaks(detail: string): string {
  return detail.length > MAX_UNBROKEN_LENGTH ? detail : detail.replaceAll(' ', '\u00a0');
}

export function DrinkRow({
  drink,
  name,
  details,
  note = '',
  priceCents,
  kcal,
  rating,
  onPress,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatKcal } = useFormatter();
  const price = priceCents === null ? '' : formatMoney(priceCents);
  const calories = formatKcal(kcal);
  const stars = rating === null ? '' : t('units.stars', { count: rating });

  return (
    <Touchable
      aria-label={[name, ...details, price, calories, stars, note].filter(Boolean).join(', ')}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('actions.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={styles.row}
    >
      <View>
        <DrinkThumbnail drink={drink} />
        {rating !== null && <RatingBadge rating={rating} />}
      </View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="section">{name}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {details.map(preventLineBreaks).join(' · ')}
          </Text>
          {note !== '' && (
            <Text variant="caption" color="primary" numberOfLines={2}>
              {note}
            </Text>
          )}
        </View>
        <View style={styles.figures}>
          {price !== '' && <Text variant="section">{price}</Text>}
          <Text variant="caption" color="onSurfaceVariant">
            {calories}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  // The figures move below the texts when both do not fit.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexBasis: '60%', gap: 1 },
  figures: { alignItems: 'flex-end', gap: 1 },
});

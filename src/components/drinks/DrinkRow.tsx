import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/tokens';
import type { DrawnDrink } from '../artwork/CupArtwork';
import { DrinkThumbnail } from '../artwork/DrinkThumbnail';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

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
      <DrinkThumbnail drink={drink} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text variant="section" style={styles.name}>
              {name}
            </Text>
            {rating !== null && (
              <View style={styles.rating}>
                <Icon glyph={Star} color="milk_tea" size={12} isFilled />
                <Text variant="captionStrong" color="onSurfaceVariant">
                  {rating}
                </Text>
              </View>
            )}
          </View>
          <Text variant="caption" color="onSurfaceVariant">
            {details.join(' · ')}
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
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  figures: { alignItems: 'flex-end', gap: 1 },
});

import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RATINGS } from '../../domain/limits';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { rating: number | null; onChange: (rating: number | null) => void };

/** Pressing the current rating clears it. */
export const RatingField = memo(function RatingFieldBase({ rating, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Text variant="caption" color="onSurfaceVariant">
        {t('form.rating')}
      </Text>
      <View role="radiogroup" aria-label={t('form.rating')} style={styles.stars}>
        {RATINGS.map(count => {
          const isFilled = rating !== null && count <= rating;
          return (
            <Touchable
              key={count}
              role="radio"
              aria-label={t('units.stars', { count })}
              aria-checked={count === rating}
              onPress={() => onChange(count === rating ? null : count)}
              style={styles.star}
            >
              <Icon
                glyph={Star}
                size={24}
                color={isFilled ? 'milk_tea' : 'outline'}
                isFilled={isFilled}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  stars: { flexDirection: 'row' },
  star: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

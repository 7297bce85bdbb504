import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

type Props = { rating: number };

/** Sits on the corner of a thumbnail. The row's accessible name includes the rating. */
export function RatingBadge({ rating }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.badge, borderColor: colors.surface }]}>
      <Icon glyph={Star} color="onBadge" size={9} isFilled />
      <Text variant="badge" color="onBadge" maxFontSizeMultiplier={1.4}>
        {rating}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -7,
    bottom: -5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
});

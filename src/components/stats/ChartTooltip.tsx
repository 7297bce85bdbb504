import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const HIT_SLOP = { top: 16, bottom: 4 };

/** `position` is the bar's center, from 0 at the left edge to 1 at the right. */
type Props = { text: string; accessibleName: string; position: number; onPress: () => void };

export function ChartTooltip({ text, accessibleName, position, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: position }} />
      <Touchable
        aria-label={accessibleName}
        hitSlop={HIT_SLOP}
        onPress={onPress}
        style={[styles.tooltip, { backgroundColor: colors.inverseSurface }]}
      >
        <Text variant="captionStrong" color="inverseOnSurface" style={styles.text}>
          {text}
        </Text>
        <Icon glyph={ChevronRight} color="inverseOnSurface" size={14} />
      </Touchable>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    padding: SPACING.xs,
    borderRadius: RADII.chip,
  },
  text: { flexShrink: 1 },
});

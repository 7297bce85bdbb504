import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Choice<Value> = { value: Value; label: string; icon?: ReactNode };

type Props<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its labels. On a phone, growing segments would stretch it to the full width. */
  isCompact?: boolean;
};

type SegmentProps = {
  label: string;
  icon?: ReactNode;
  isSelected: boolean;
  isCompact: boolean;
  onPress: () => void;
};

function Segment({ label, icon, isSelected, isCompact, onPress }: SegmentProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useAnimatedNumber(isSelected ? 1 : 0);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, !isCompact && styles.growingSegment]}
    >
      <Animated.View style={[styles.indicator, { opacity, backgroundColor: colors.surface }]} />
      {icon && <View>{icon}</View>}
      <Text variant="label" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SegmentedControl<Value extends string>({
  label,
  choices,
  value,
  onChange,
  isCompact = false,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceContainerHigh }]}
    >
      {choices.map(choice => (
        <Segment
          key={choice.value}
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          isCompact={isCompact}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  growingSegment: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  segment: {
    minWidth: 72,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  indicator: {
    position: 'absolute',
    inset: SPACING.xs,
    borderRadius: MIN_TARGET_SIZE / 2 - SPACING.xs,
  },
});

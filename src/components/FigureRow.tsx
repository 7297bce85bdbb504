import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextOverflow } from '../hooks/useTextOverflow';
import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/tokens';
import { TEXT_VARIANTS } from '../theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Longer values use the smaller variant, so that three figures still share a row. */
const MAX_LARGE_VALUE_LENGTH = 6;
/** Columns are equal, unless a value's length times its font size is above this. */
const MIN_COLUMN_WEIGHT = 130;

export type Figure = { label: string; value: string; footer?: ReactNode; onPress?: () => void };

type Props = { figures: Figure[]; labelColor?: ColorRole };

/** Labelled figures side by side, or one below the other when they do not fit. */
export function FigureRow({ figures, labelColor = 'onSurfaceVariant' }: Props): ReactNode {
  const maxLength = Math.max(...figures.map(figure => figure.value.length));
  const variant = maxLength > MAX_LARGE_VALUE_LENGTH ? 'header' : 'figure';
  const { hasOverflowed, checkLayout } = useTextOverflow(variant, String(maxLength));

  return (
    <View style={[styles.figures, !hasOverflowed && styles.row]}>
      {figures.map(({ label, value, footer, onPress }) => {
        const columnStyle = [
          styles.figure,
          !hasOverflowed && {
            flex: Math.max(value.length * TEXT_VARIANTS[variant].fontSize, MIN_COLUMN_WEIGHT),
          },
        ];
        const content = (
          <>
            <View style={hasOverflowed ? styles.inlineTexts : styles.figure}>
              <Text variant="captionStrong" color={labelColor}>
                {label}
              </Text>
              <Text variant={variant} onLayout={checkLayout}>
                {value}
              </Text>
            </View>
            {footer}
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={onPress} style={columnStyle}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={columnStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: SPACING.md, columnGap: 10 },
  row: { flexDirection: 'row' },
  figure: { gap: 2 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

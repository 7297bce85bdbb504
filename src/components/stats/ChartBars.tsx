import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

export const PLOT_HEIGHT = 72;
const BAR_WIDTH_SHARE = 0.62;
const MIN_BAR_HEIGHT = 3;
const ZERO_BAR_HEIGHT = 2;

type Props = {
  /** Each bar's share of the plot height, from 0 to 1. */
  fractions: number[];
  color: ColorRole;
  selectedIndex: number | null;
};

export function ChartBars({ fractions, color, selectedIndex }: Props): ReactNode {
  const { colors } = useTheme();
  const scaleY = useAnimatedNumber(1, 0.6);
  const slotPercent = 100 / fractions.length;
  const cornerRadius = fractions.length > 12 ? 3 : 6;

  return (
    <>
      <Svg aria-hidden width="100%" height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        {[0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5].map((y, index) => (
          <Line
            key={y}
            x1={0}
            x2="100%"
            y1={y}
            y2={y}
            stroke={colors.outlineVariant}
            strokeDasharray={index < 2 ? '3 3' : undefined}
          />
        ))}
      </Svg>
      <Animated.View aria-hidden style={[styles.bars, { transform: [{ scaleY }] }]}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {fractions.map((fraction, index) => {
            const height =
              fraction > 0 ? Math.max(fraction * PLOT_HEIGHT, MIN_BAR_HEIGHT) : ZERO_BAR_HEIGHT;
            return (
              <Rect
                key={index}
                x={`${(index + (1 - BAR_WIDTH_SHARE) / 2) * slotPercent}%`}
                y={PLOT_HEIGHT - height}
                width={`${BAR_WIDTH_SHARE * slotPercent}%`}
                height={height}
                rx={Math.min(cornerRadius, height / 2)}
                fill={fraction > 0 ? colors[color] : colors.outlineVariant}
                fillOpacity={selectedIndex === null || selectedIndex === index ? 1 : 0.45}
              />
            );
          })}
        </Svg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  bars: { transformOrigin: 'bottom' },
});

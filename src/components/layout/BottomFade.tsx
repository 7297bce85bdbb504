import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

/** Fills its parent, and fades the content that scrolls under it into the page color. */
export function BottomFade(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="bottom-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#bottom-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

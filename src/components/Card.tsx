import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { RADII, SHADOWS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

type Props = ViewProps & { background?: ColorRole; title?: string };

export function Card({
  background = 'surface',
  title,
  style,
  children,
  ...viewProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        background === 'surface' && styles.raised,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {title !== undefined && (
        <Text role="heading" variant="section">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, gap: SPACING.md, borderRadius: RADII.card },
  raised: { boxShadow: SHADOWS.card },
});

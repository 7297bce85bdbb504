import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageKey } from '../domain/artwork';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { CupArtwork } from './artwork/CupArtwork';
import { Text } from './Text';

/** `children` are the actions. */
type Props = { imageKey: ImageKey; title: string; body?: string; children?: ReactNode };

export function EmptyState({ imageKey, title, body, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.artwork, { backgroundColor: colors.artworkBackground }]}>
        <CupArtwork drink={{ type: 'other', imageKey }} size={80} />
      </View>
      <Text role="heading" variant="header" isCentered>
        {title}
      </Text>
      {body !== undefined && (
        <Text color="onSurfaceVariant" isCentered>
          {body}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.card, paddingTop: 32 },
  artwork: { padding: SPACING.page, marginBottom: SPACING.sm, borderRadius: RADII.full },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import type { DrawnDrink } from './artwork/CupArtwork';
import { DrinkThumbnail } from './artwork/DrinkThumbnail';
import { Card } from './Card';
import { Text } from './Text';

type Props = { drink: DrawnDrink; title: string; body: string; trailing?: ReactNode };

/** A tinted card with a cup and two lines of text. */
export function HintCard({ drink, title, body, trailing }: Props): ReactNode {
  return (
    <Card background="primaryContainer" style={styles.card}>
      <DrinkThumbnail drink={drink} size={64} isOnTint />
      <View style={styles.texts}>
        <Text variant="section" color="onPrimaryContainer">
          {title}
        </Text>
        <Text color="onPrimaryContainer">{body}</Text>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  texts: { flex: 1 },
});

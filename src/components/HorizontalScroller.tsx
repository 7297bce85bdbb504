import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';

type Props = { children: ReactNode };

/** A row that scrolls sideways to the edges of the screen, from inside the page padding. */
export function HorizontalScroller({ children }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
});

import type { ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, type FlatListProps } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { BottomSpacer } from './Screen';

type Props<Item> = Omit<FlatListProps<Item>, 'ListFooterComponent'> & { footer?: ReactNode };

/**
 * A virtualized list in which the first tap reaches a row while the keyboard is open. Give it a new
 * `key` for new results: it then starts at the top, and renders one screenful before the rest.
 */
export function ScreenList<Item>({ footer, ...listProps }: Props<Item>): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <>
          {footer}
          <BottomSpacer />
        </>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});

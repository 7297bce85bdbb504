import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, type FlatListProps } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { BottomSpacer } from './Screen';

type Props<Item> = Omit<FlatListProps<Item>, 'ListFooterComponent'> & {
  footer?: ReactNode;
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: unknown;
};

/** A virtualized list in which the first tap reaches a row while the keyboard is open. */
export function ScreenList<Item>({ footer, scrollResetKey, ...listProps }: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={list}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      initialNumToRender={9}
      maxToRenderPerBatch={6}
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

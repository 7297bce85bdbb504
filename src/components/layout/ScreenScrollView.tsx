import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { BottomSpacer } from './Screen';

type Props = Pick<ScrollViewProps, 'children' | 'onLayout' | 'onContentSizeChange'> & {
  ref?: Ref<ScrollView>;
};

export function ScreenScrollView({ children, ...scrollProps }: Props): ReactNode {
  return (
    <ScrollView
      {...scrollProps}
      // A hardware keyboard can then scroll a page that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
      <BottomSpacer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingTop: SPACING.sm },
});

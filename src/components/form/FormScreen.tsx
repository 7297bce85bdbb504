import { useNavigationState, useRoute } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { useTextOverflow } from '../../hooks/useTextOverflow';
import type { MessageCode } from '../../state/noticesSlice';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenScrollView } from '../layout/ScreenScrollView';

type Props = {
  title: string;
  form: { isSubmitting: boolean; failureCode: MessageCode | null; leaveGuard: LeaveGuard };
  /** Shown above Save; with large text, at the end of the form, which would otherwise have no room. */
  figures: ReactNode;
  onSave: () => void;
  onDelete?: () => void;
  scrollRef: Ref<ScrollView>;
  /** Called when the scroll view or its content changes size. */
  onResize?: () => void;
  children: ReactNode;
};

/** The frame of both editors: header, footer with Save, and the question before discarding. */
export function FormScreen({
  title,
  form,
  figures,
  onSave,
  onDelete,
  scrollRef,
  onResize,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const route = useRoute();
  const isModalRoot = useNavigationState(state => state.routes[0]?.key === route.key);
  const { isSubmitting, failureCode, leaveGuard } = form;
  const { hasOverflowed: hasLargeText, checkLayout } = useTextOverflow('section', '');
  const deleteButton = onDelete && (
    <IconButton glyph={Trash} label={t('actions.delete')} color="error" onPress={onDelete} />
  );

  return (
    <Screen
      isForm
      header={<ScreenHeader title={title} isModalRoot={isModalRoot} trailing={deleteButton} />}
      footer={
        <>
          {figures && !hasLargeText && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.figuresScroller}
              contentContainerStyle={styles.figures}
            >
              {figures}
            </ScrollView>
          )}
          <ErrorText message={failureCode ? t(`messages.${failureCode}`) : undefined} isCentered />
          <Button
            label={t('actions.save')}
            isBusy={isSubmitting}
            onPress={onSave}
            onLabelLayout={checkLayout}
          />
        </>
      }
    >
      <ScreenScrollView ref={scrollRef} onLayout={onResize} onContentSizeChange={onResize}>
        {children}
        {hasLargeText && figures}
      </ScreenScrollView>
      {leaveGuard.isDialogOpen && (
        <ConfirmDialog
          title={t('form.discardTitle')}
          body={t('form.discardBody')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={leaveGuard.confirmLeave}
          onClose={leaveGuard.closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Takes over the footer's top padding, because a scroll view clips the hit slop inside it.
  figuresScroller: { marginTop: -SPACING.md },
  figures: { gap: SPACING.sm, paddingTop: SPACING.md },
});

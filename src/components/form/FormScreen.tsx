import { useNavigationState, useRoute } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import type { MessageCode } from '../../state/noticesSlice';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';

type Props = {
  title: string;
  form: { isSubmitting: boolean; failureCode: MessageCode | null; leaveGuard: LeaveGuard };
  /** Shown above Save. */
  figures: ReactNode;
  onSave: () => void;
  onDelete?: () => void;
  children: ReactNode;
};

/** The frame of both editors: header, footer with Save, and the question before discarding. */
export function FormScreen({ title, form, figures, onSave, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const route = useRoute();
  const isModalRoot = useNavigationState(state => state.routes[0]?.key === route.key);
  const { isSubmitting, failureCode, leaveGuard } = form;
  const deleteButton = onDelete && (
    <IconButton glyph={Trash} label={t('actions.delete')} color="error" onPress={onDelete} />
  );

  return (
    <Screen
      isForm
      header={<ScreenHeader title={title} isModalRoot={isModalRoot} trailing={deleteButton} />}
      footer={
        <>
          {figures && (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.figures}>
              {figures}
            </ScrollView>
          )}
          <ErrorText message={failureCode ? t(`messages.${failureCode}`) : undefined} isCentered />
          <Button label={t('actions.save')} isBusy={isSubmitting} onPress={onSave} />
        </>
      }
    >
      {children}
      {leaveGuard.isAsking && (
        <ConfirmDialog
          title={t('form.discardTitle')}
          body={t('form.discardBody')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={leaveGuard.confirmLeave}
          onClose={leaveGuard.closeQuestion}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.sm },
});

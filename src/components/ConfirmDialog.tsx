import { useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Dialog from 'react-native-dialog';

import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Text } from './Text';

// The container passes its other props to the library's modal, but its types omit these.
const DialogContainer: ComponentType<
  ComponentProps<typeof Dialog.Container> & {
    onHide?: () => void;
    onDismiss?: () => void;
    'aria-label': string;
  }
> = Dialog.Container;

// `onHide` follows the fade. On iOS the native modal is gone only at `onDismiss`.
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onHide';

type Props = {
  title: string;
  body: string;
  /** "Delete" by default. */
  confirmLabel?: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after either answer, so that the caller unmounts the dialog. */
  onClose: () => void;
};

/**
 * Asks before a destructive action. It opens on mount, and calls back only after it has hidden,
 * because navigating while it closes can freeze iOS.
 */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [answer, setAnswer] = useState<'confirm' | 'cancel' | null>(null);
  const chooseCancel = (): void => setAnswer(previous => previous ?? 'cancel');
  const chooseConfirm = (): void => setAnswer(previous => previous ?? 'confirm');
  const background = { backgroundColor: colors.surface };

  function reportAnswer(): void {
    onClose();
    if (answer === 'confirm') {
      onConfirm();
    }
  }

  return (
    <DialogContainer
      aria-label={title}
      visible={answer === null}
      {...{ [HIDDEN_EVENT]: reportAnswer }}
      onBackdropPress={chooseCancel}
      onRequestClose={chooseCancel}
      contentStyle={[styles.dialog, background]}
      blurStyle={background}
      headerStyle={styles.header}
    >
      <View onAccessibilityEscape={chooseCancel} style={styles.content}>
        <Text role="heading" variant="header">
          {title}
        </Text>
        <Text color="onSurfaceVariant">{body}</Text>
        <View style={styles.actions}>
          <Button
            variant="tonal"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={chooseCancel}
            style={styles.action}
          />
          <Button
            variant="danger"
            label={confirmLabel ?? t('actions.delete')}
            onPress={chooseConfirm}
            style={styles.action}
          />
        </View>
      </View>
    </DialogContainer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: 300,
    margin: 0,
    padding: SPACING.page,
    borderRadius: RADII.card,
  },
  header: { margin: 0 },
  content: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  action: { flexGrow: 1 },
});

import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import type { Entry } from '../../domain/types';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { EntryRow } from '../drinks/EntryRow';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { entry: Entry; onDelete: (entry: Entry) => void };

export function SwipeableEntryRow({ entry, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeable = useRef<Swipeable>(null);
  const [isOpen, setIsOpen] = useState(false);

  function requestDelete(): void {
    swipeable.current?.close();
    onDelete(entry);
  }

  function renderDeleteAction(): ReactNode {
    return (
      <Touchable
        aria-label={t('actions.delete')}
        aria-hidden={!isOpen}
        tabIndex={isOpen ? 0 : -1}
        onPress={requestDelete}
        style={[styles.action, { backgroundColor: colors.error }]}
      >
        <Icon glyph={Trash} color="onError" />
        <Text variant="captionStrong" color="onError">
          {t('actions.delete')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <EntryRow entry={entry} isSwiped={isOpen} onDelete={requestDelete} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.sm,
  },
});

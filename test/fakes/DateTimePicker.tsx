import { useState } from 'react';
import { Modal, Pressable, TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/types';

/** Takes `YYYY-MM-DD` or `HH:mm` as text. It ignores `maximumDate`, so the app must validate. */
export function FakeDateTimePicker({ mode, title, confirmLabel, onConfirm }: DateTimePickerProps) {
  const [text, setText] = useState('');
  const isoText = mode === 'date' ? `${text}T12:00` : `2000-01-01T${text}`;
  return (
    <Modal>
      <TextInput aria-label={title} value={text} onChangeText={setText} />
      <Pressable
        role="button"
        aria-label={confirmLabel}
        onPress={() => onConfirm(new Date(isoText))}
      />
    </Modal>
  );
}

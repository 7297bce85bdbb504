import { useState, type ReactNode } from 'react';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { parseDateKey, parseTimeOfDay, toDateKey, toTimeOfDay } from '../../src/domain/dates';
import type { DateTimePickerProps } from '../../src/services/types';

/** The browser's date or time input, in a sheet. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, maximumDate, title, confirmLabel, colorScheme, onConfirm, onCancel } = props;
  const [text, setText] = useState(mode === 'date' ? toDateKey(value) : toTimeOfDay(value));
  const [isValid, setIsValid] = useState(true);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        required
        className="date-time-input"
        style={{ colorScheme }}
        type={mode}
        aria-label={title}
        value={text}
        min={mode === 'date' ? '1900-01-01' : undefined}
        max={maximumDate && toDateKey(maximumDate)}
        onChange={({ target }) => {
          setText(target.value);
          setIsValid(target.validity.valid);
        }}
      />
      <Button
        label={confirmLabel}
        isDisabled={!isValid}
        onPress={() => onConfirm(mode === 'date' ? parseDateKey(text) : parseTimeOfDay(text))}
      />
    </BottomSheet>
  );
}

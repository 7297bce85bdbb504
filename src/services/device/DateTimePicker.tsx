import { useEffect, useRef, type ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';

import type { Language } from '../../domain/types';
import type { DateTimePickerProps } from '../types';

const DATE_LOCALES: Record<Language, string> = { en: 'en-US', zh: 'zh-CN' };

// The locale selects the hour cycle. Time wheels show only digits, so one serves both languages.
const TIME_LOCALE = 'en-GB';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, language, colorScheme } = props;

  // On iOS the library keeps the callbacks of the first render until the picker closes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  return (
    <DatePicker
      modal
      open
      mode={mode}
      date={props.value}
      maximumDate={props.maximumDate}
      locale={mode === 'time' ? TIME_LOCALE : DATE_LOCALES[language]}
      is24hourSource="locale"
      title={props.title}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      theme={colorScheme}
      buttonColor={props.accentColor}
      dividerColor={props.accentColor}
      onConfirm={value => latestProps.current.onConfirm(value)}
      onCancel={() => latestProps.current.onCancel()}
    />
  );
}

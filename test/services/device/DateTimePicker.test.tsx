import { act, render } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { registerNativeModule } from './nativeModules';

const { openPicker } = registerNativeModule('RNDatePicker', { openPicker: jest.fn() });
const { DateTimePicker } = require('../../../src/services/device/DateTimePicker');

const VALUE = new Date(2027, 0, 10, 9, 30);
const CHOSEN_VALUE = new Date(2027, 0, 3, 9, 30);
const props = {
  mode: 'date',
  value: VALUE,
  title: '日期',
  confirmLabel: '确定',
  cancelLabel: '取消',
  language: 'zh',
  colorScheme: 'dark',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

// iOS answers through the callbacks of openPicker, Android through events.
function confirmPicker() {
  const [{ id }, onConfirm] = openPicker.mock.lastCall;
  act(() =>
    Platform.OS === 'ios'
      ? onConfirm({ timestamp: CHOSEN_VALUE.getTime() })
      : DeviceEventEmitter.emit('onConfirm', { id, date: CHOSEN_VALUE.toISOString() }),
  );
}

function cancelPicker() {
  const [{ id }, , onCancel] = openPicker.mock.lastCall;
  act(() => (Platform.OS === 'ios' ? onCancel() : DeviceEventEmitter.emit('onCancel', { id })));
}

beforeEach(() => jest.clearAllMocks());

test('opens on mount with the given options', () => {
  render(<DateTimePicker {...props} maximumDate={VALUE} />);
  expect(openPicker.mock.lastCall[0]).toMatchObject({
    mode: 'date',
    date: VALUE.toISOString(),
    maximumDate: VALUE.toISOString(),
    locale: 'zh-CN',
    title: '日期',
    confirmText: '确定',
    cancelText: '取消',
    theme: 'dark',
  });
});

test.each(['en', 'zh'])('shows a 24-hour clock in language %s', language => {
  render(<DateTimePicker {...props} mode="time" language={language} />);
  const { locale, is24hourSource } = openPicker.mock.lastCall[0];
  expect(is24hourSource).toBe('locale');
  expect(new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12).toBe(false);
});

test('colors the buttons and dividers with the accent color', () => {
  render(<DateTimePicker {...props} accentColor="#123456" />);
  expect(openPicker.mock.lastCall[0]).toMatchObject({
    buttonColor: '#123456',
    dividerColor: '#123456',
  });
});

test('does not open again on a later render', () => {
  const { rerender } = render(<DateTimePicker {...props} />);
  rerender(<DateTimePicker {...props} value={new Date(VALUE)} />);
  expect(openPicker).toHaveBeenCalledTimes(1);
});

test('passes the chosen value to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  const { rerender } = render(<DateTimePicker {...props} />);
  rerender(<DateTimePicker {...props} onConfirm={onConfirm} />);
  confirmPicker();
  expect(onConfirm.mock.calls).toEqual([[CHOSEN_VALUE]]);
});

test('calls onCancel', () => {
  render(<DateTimePicker {...props} />);
  cancelPicker();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('opens and answers again after being unmounted from onConfirm', () => {
  function Field() {
    const [confirmCount, setConfirmCount] = useState(0);
    const countConfirmation = () => setConfirmCount(confirmCount + 1);
    return <DateTimePicker {...props} key={confirmCount} onConfirm={countConfirmation} />;
  }
  render(<Field />);
  confirmPicker();
  confirmPicker();
  expect(openPicker).toHaveBeenCalledTimes(3);
});

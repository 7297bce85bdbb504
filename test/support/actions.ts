// What a user does. Each action resolves after the app has reacted to it.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DOUBLE_TAP_MS } from '../../src/theme/tokens';
import { advanceTime, emitDeviceEvent, startApp } from './app';
import { buildEntry } from './factories';
import { getButton, getControl, getField, queryTopModal } from './queries';

async function sendEvent(element, eventName, payload) {
  fireEvent(element, eventName, payload);
  await advanceTime();
}

export function pressButton(name) {
  return sendEvent(getButton(name), 'press');
}

export function chooseRadio(name) {
  return sendEvent(getControl('radio', name), 'press');
}

export function toggleCheckbox(name) {
  return sendEvent(getControl('checkbox', name), 'press');
}

export function toggleSwitch(name) {
  return sendEvent(getControl('switch', name), 'press');
}

export function openTab(name) {
  return sendEvent(getControl(/^(tab|button)$/, name), 'press');
}

export function enterText(label, text) {
  return sendEvent(getField(label), 'changeText', text);
}

export function focusField(label) {
  return sendEvent(getField(label), 'focus');
}

export function performAccessibilityAction(name, actionName) {
  return sendEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Uses the wheel in a sheet on iOS, and the dropdown on Android. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') {
    await pressButton(label);
  }
  const picker = getField(label);
  const index = picker.props.items.findIndex(item => item.label === optionLabel);
  if (index < 0) {
    throw new Error(`Picker "${label}" has no optionLabel "${optionLabel}"`);
  }
  if (Platform.OS === 'ios') {
    await sendEvent(picker, 'change', { nativeEvent: { newIndex: index } });
    await pressButton('Done');
  } else {
    await sendEvent(picker, 'select', { nativeEvent: { position: index } });
  }
}

/** `text` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(label, text) {
  await pressButton(new RegExp(`^${label}`));
  await enterText(label, text);
  await pressButton('Done');
}

/** Android delivers the back button to an open modal, and otherwise to `BackHandler`. */
export function pressAndroidBack() {
  const modal = queryTopModal();
  return modal ? sendEvent(modal, 'requestClose') : emitDeviceEvent('hardwareBackPress');
}

/** Opens Day Detail from the calendar. `date` is written as "January 8". */
export function openDay(date) {
  return pressButton(new RegExp(`^${date}, `));
}

/** Searches on Add Drink and opens the first result. */
export async function chooseDrink(query) {
  await enterText('Search drinks', query);
  await sendEvent(screen.getAllByRole('button', { name: /, \d+ kcal/ })[0], 'press');
}

export async function openNewEntry(query) {
  await pressButton('Add today');
  await chooseDrink(query);
}

export async function logDrink(query) {
  await openNewEntry(query);
  await pressButton('Save');
}

export async function openSetting(name) {
  await openTab('Settings');
  await pressButton(name);
}

/** Deletes an entry on Day Detail with the screen reader's action. */
export async function deleteEntry(name) {
  await performAccessibilityAction(name, 'delete');
  await pressButton('Delete');
}

/** Starts the app with one House Latte on January 8, and opens a new entry from its card. */
export async function openRecentDrink(entryOverrides) {
  const services = await startApp({ entries: [buildEntry(entryOverrides)] });
  await pressButton(/^House Latte, Corner Cafe/);
  return services;
}

/** A new notice ignores touches for the length of a double tap. */
export async function pressUndo() {
  await advanceTime(DOUBLE_TAP_MS);
  await pressButton('Undo');
}

/** Also waits until another tap no longer counts as a double tap. */
export async function repeatHouseLatte() {
  await pressButton('Log House Latte again');
  await advanceTime(DOUBLE_TAP_MS);
}

export async function importFile({ filePicker }, file) {
  filePicker.result = file;
  await openSetting('Backup and restore');
  await pressButton('Restore or import');
}

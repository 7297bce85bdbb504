import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  enterText,
  openDay,
  openRecentDrink,
  pressAndroidBack,
  pressButton,
} from '../support/actions';
import { advanceTime, startApp } from '../support/app';
import { expectNoText, expectText, getField } from '../support/queries';

const QUESTION = 'Discard your changes?';

test('an unchanged form closes without a question', async () => {
  await openRecentDrink();
  await pressButton('Close');

  expectNoText(QUESTION);
  expectText('Have it again');
});

test('"Keep editing" keeps the changes, and "Discard" leaves without saving', async () => {
  const { storage } = await openRecentDrink();
  await enterText('Note', 'Less foam');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(getField('Note')).toHaveDisplayValue('Less foam');

  await pressButton('Close');
  await pressButton('Discard');
  expectText('Have it again');
  expect(storage.writtenKeys).toEqual([]);
});

test('discarding a new custom drink returns to the search', async () => {
  await startApp();
  await pressButton('Add today');
  await enterText('Search drinks', 'Zzyzx');
  await pressButton('Create custom drink');
  await enterText('Brand', 'Corner Cafe');
  await pressButton('Back');
  await pressButton('Discard');

  expect(getField('Search drinks')).toHaveDisplayValue('Zzyzx');
});

if (Platform.OS === 'android') {
  test('Android back asks first, and a second press cancels the question', async () => {
    await openRecentDrink();
    await enterText('Note', 'Less foam');
    await pressAndroidBack();
    expectText(QUESTION);

    await pressAndroidBack();
    expectNoText(QUESTION);
    expect(getField('Note')).toHaveDisplayValue('Less foam');
  });

  test('Android back closes a sheet, and then leaves a screen', async () => {
    await startApp();
    await pressButton('Set a budget');
    await pressAndroidBack();
    expectNoText('Monthly budget');

    await openDay('January 8');
    await pressAndroidBack();
    expectText('January spend');
  });
} else {
  test('swiping down a changed form asks first', async () => {
    await openRecentDrink();
    await enterText('Note', 'Less foam');
    const sheet = screen.UNSAFE_getAllByType('RNSModalScreen').at(0);
    expect(sheet).toHaveProp('preventNativeDismiss', true);

    fireEvent(sheet, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
    await advanceTime();
    await pressButton('Discard');
    expectText('Have it again');
  });
}

import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  chooseDrink,
  chooseRadio,
  enterText,
  openDay,
  openSetting,
  pressButton,
} from '../support/actions';
import { restartApp, startApp } from '../support/app';
import { buildDrink, buildEntry } from '../support/factories';
import {
  expectButton,
  expectNoText,
  expectText,
  getControl,
  getField,
  listRowNames,
} from '../support/queries';

async function openAddDrink(options) {
  const services = await startApp(options);
  await pressButton('Add today');
  return services;
}

async function openCustomDrinks(options) {
  const services = await startApp(options);
  await openSetting('Custom drinks');
  return services;
}

describe('Add Drink', () => {
  test('a fresh install offers popular drinks, and chips browse the others', async () => {
    await openAddDrink({ drinks: [buildDrink()] });
    expect(getControl('radio', 'Popular')).toBeChecked();
    expect(listRowNames().length).toBeGreaterThan(5);

    await chooseRadio('HEYTEA');
    expect(new Set(listRowNames().map(name => name.split(', ')[1]))).toEqual(new Set(['HEYTEA']));

    await chooseRadio('My drinks');
    expect(listRowNames()).toEqual([expect.stringMatching(/^Ginger Brew, Homemade/)]);
  });

  test('finds a drink by Chinese terms, pinyin, initials and full-width letters', async () => {
    await openAddDrink();
    for (const query of ['瑞幸 生椰', 'shengye', 'synt', 'ＬＵＣＫＩＮ coconutlatte']) {
      await enterText('Search drinks', query);
      expect(listRowNames().slice(0, 5)).toContainEqual(
        expect.stringMatching(/^Coconut Latte, Luckin/),
      );
    }
  });

  test('after 21 distinct drinks, search still finds the first with its last options', async () => {
    const laterEntries = Array.from({ length: 20 }, (_, index) =>
      buildEntry({ name: `Blend ${index}` }),
    );
    const firstEntry = buildEntry({
      name: 'Osmanthus Flat White',
      size: 'xl',
      milkBase: 'oat',
      consumedAt: '2026-11-02T09:00:00',
    });
    await openAddDrink({ entries: [firstEntry, ...laterEntries] });
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(20);

    await chooseDrink('osmanthus flat');
    ['Osmanthus Flat White', 'Extra large', 'Oat milk'].forEach(expectText);
  });
});

describe('custom drinks', () => {
  test('one created from a search takes the query and continues to the Entry Form', async () => {
    await openAddDrink();
    await enterText('Search drinks', 'Zzyzx Fizz');
    expectText('No drink matches');
    await pressButton('Create custom drink');
    expect(getField('Name')).toHaveDisplayValue('Zzyzx Fizz');

    await pressButton('Homemade');
    await chooseRadio('Other');
    await enterText('Price', '6.5');
    await enterText('Calories', '90');
    expectText('About 90 kcal with these options');
    await pressButton('Save');
    expectText('New entry');

    await pressButton('Save');
    expectButton('January 10, 1 cup, latest other');
    expectButton('Zzyzx Fizz, Homemade, ¥6.50');
  });

  test('a missing name and a long brand are refused inline', async () => {
    const { storage } = await openCustomDrinks();
    expectText('No drinks of your own yet');
    await pressButton('Create custom drink');
    await enterText('Brand', 'b'.repeat(41));
    await pressButton('Save');

    expectText('Please fill this in');
    expectText('Use at most 40 characters');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('pinyin can be committed after a 38-character name', async () => {
    const prefix = '茶'.repeat(38);
    await openCustomDrinks();
    await pressButton('Create custom drink');
    await enterText('Name', `${prefix}naicha`);
    expect(getField('Name')).not.toHaveProp('maxLength');
    expect(getField('Name')).toHaveDisplayValue(`${prefix}naicha`);
    expectNoText('Use at most 40 characters');

    await enterText('Name', `${prefix}奶茶`);
    await pressButton('Save');
    expectButton(new RegExp(`^${prefix}奶茶, Unbranded`));
  });

  test('an edited drink is found by its new nickname after a restart', async () => {
    const services = await openCustomDrinks({ drinks: [buildDrink()] });
    await pressButton(/^Ginger Brew/);
    await enterText('Name', 'Ginger Milk');
    await enterText('Nicknames', '姜撞, zzyzx');
    await pressButton('Save');

    await restartApp(services);
    await pressButton('Add today');
    await enterText('Search drinks', 'zzyzx');
    expect(listRowNames()).toEqual([expect.stringMatching(/^Ginger Milk, Homemade/)]);
  });

  test('a failed write keeps the editor open', async () => {
    const { storage } = await openCustomDrinks({ drinks: [buildDrink()] });
    await pressButton(/^Ginger Brew/);
    await enterText('Name', 'Ginger Milk');
    storage.failNextWrite();
    await pressButton('Save');

    expectText("Couldn't save, try again");
    expect(getField('Name')).toHaveDisplayValue('Ginger Milk');
  });

  test('deleting a drink keeps its entries, which can still reset to the estimate', async () => {
    const drink = buildDrink();
    const entry = buildEntry({
      drinkId: drink.id,
      name: drink.name,
      baseKcal: 150,
      kcal: 999,
      kcalOverridden: true,
    });
    const services = await openCustomDrinks({ drinks: [drink], entries: [entry] });
    await pressButton(/^Ginger Brew/);
    await pressButton('Delete');
    await pressButton('Delete');
    expectText('No drinks of your own yet');

    await restartApp(services);
    await openDay('January 8');
    await pressButton(/^Ginger Brew, 09:00/);
    await pressButton('Reset to estimate');
    expect(getField('Calories')).toHaveDisplayValue('150');
  });
});

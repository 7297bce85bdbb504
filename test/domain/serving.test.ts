import { listOptions } from '../../src/domain/options';
import {
  replaceSyrup,
  restrictServingToType,
  sumAddedPriceCents,
  toggleAddOn,
} from '../../src/domain/serving';
import { buildServing } from './support';

const SIX_ADD_ON_IDS = ['tapioca-pearls', 'pudding', 'sago', 'oats', 'aloe', 'red-bean'];

test('choosing a syrup sets 1 pump', () => {
  expect(replaceSyrup(buildServing(), 'vanilla')).toMatchObject({
    syrupId: 'vanilla',
    syrupPumps: 1,
  });
});

test('clearing the syrup sets 0 pumps', () => {
  const serving = buildServing({ syrupId: 'vanilla', syrupPumps: 3 });
  expect(replaceSyrup(serving, null)).toMatchObject({ syrupId: null, syrupPumps: 0 });
});

test('choosing the current syrup keeps its pumps', () => {
  const serving = buildServing({ syrupId: 'vanilla', syrupPumps: 3 });
  expect(replaceSyrup(serving, 'vanilla').syrupPumps).toBe(3);
});

test('a seventh add-on is not added', () => {
  const serving = SIX_ADD_ON_IDS.reduce(toggleAddOn, buildServing());
  expect(toggleAddOn(serving, 'taro-balls').addOnIds).toEqual(SIX_ADD_ON_IDS);
});

test('an add-on can be removed at the limit', () => {
  const serving = buildServing({ addOnIds: SIX_ADD_ON_IDS });
  expect(toggleAddOn(serving, 'tapioca-pearls').addOnIds).toEqual(SIX_ADD_ON_IDS.slice(1));
});

test('a type change keeps only the add-ons and the syrup that fit', () => {
  const serving = buildServing({
    addOnIds: ['tapioca-pearls', 'aloe'],
    syrupId: 'vanilla',
    syrupPumps: 2,
  });
  expect(restrictServingToType(serving, 'coffee')).toEqual({ ...serving, addOnIds: ['aloe'] });
});

test('a type change clears a syrup that does not fit, with its pumps', () => {
  const serving = buildServing({ syrupId: 'mocha', syrupPumps: 2 });
  expect(restrictServingToType(serving, 'milk_tea')).toEqual(buildServing());
});

test.each(['addon', 'syrup'])('type "other" takes the %s options marked "both"', kind => {
  const appliesToValues = listOptions(kind, 'other').map(option => option.appliesTo);
  expect(new Set(appliesToValues)).toEqual(new Set(['both']));
});

test('a syrup is charged once, whatever the pumps', () => {
  const serving = buildServing({ addOnIds: ['tapioca-pearls'], syrupId: 'vanilla', syrupPumps: 5 });
  expect(sumAddedPriceCents(serving)).toBe(200 + 300);
});

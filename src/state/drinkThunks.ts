import type { DrinkValues } from '../domain/drinkDraft';
import type { Drink } from '../domain/types';
import type { AsyncThunk } from './appStore';
import { createRecordStamps, createUpdateTimestamp } from './recordStamps';
import { contentsWritten } from './storeActions';

function putDrink(drink: Drink): AsyncThunk<Drink> {
  return async (dispatch, _, { store }) => {
    dispatch(contentsWritten(await store.put({ collection: 'drinks', drink })));
    return drink;
  };
}

export function createDrink(values: DrinkValues): AsyncThunk<Drink> {
  return putDrink({ ...values, ...createRecordStamps(), source: 'custom' });
}

export function updateDrink(previous: Drink, values: DrinkValues): AsyncThunk<Drink> {
  return putDrink({ ...previous, ...values, updatedAt: createUpdateTimestamp(previous.updatedAt) });
}

export function deleteDrink(id: string): AsyncThunk {
  return async (dispatch, _, { store }) => {
    dispatch(contentsWritten(await store.delete({ collection: 'drinks', id })));
  };
}

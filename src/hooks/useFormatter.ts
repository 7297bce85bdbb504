import { createSelector } from '@reduxjs/toolkit';

import { createFormatter, type Formatter } from '../i18n/formatter';
import { selectCurrency, selectLanguage, selectTodayKey } from '../state/selectors';
import { useAppSelector } from './redux';

const selectFormatter = createSelector(
  [selectLanguage, selectCurrency, selectTodayKey],
  createFormatter,
);

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}

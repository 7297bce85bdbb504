import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from '../components/entryForm/EntryEditor';
import { MissingDrink } from '../components/entryForm/MissingDrink';
import { replaceDate, toWallClockTime } from '../domain/dates';
import { createNewDraft } from '../domain/prefill';
import { useAppStore } from '../hooks/redux';
import type { EditorScreenProps } from '../navigation/routes';
import { selectPrefill } from '../state/drinkSelectors';
import { selectCurrency } from '../state/selectors';

export function NewEntryScreen({ route }: EditorScreenProps<'NewEntry'>): ReactNode {
  const { drinkKey, dateKey } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  // Read once: the form must not change under the user, nor while it closes after a save.
  const [draft] = useState(() => {
    const prefill = selectPrefill(store.getState(), drinkKey);
    const consumedAt = replaceDate(toWallClockTime(new Date()), dateKey);
    return prefill && createNewDraft(prefill, consumedAt, selectCurrency(store.getState()));
  });
  return draft ? <EntryEditor initialDraft={draft} /> : <MissingDrink title={t('form.newTitle')} />;
}

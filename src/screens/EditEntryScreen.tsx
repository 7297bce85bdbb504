import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryEditor } from '../components/entryForm/EntryEditor';
import { MissingDrink } from '../components/entryForm/MissingDrink';
import { createEditDraft } from '../domain/entryDraft';
import { useAppStore } from '../hooks/redux';
import type { EditorScreenProps } from '../navigation/routes';
import { selectEntry } from '../state/logSelectors';

export function EditEntryScreen({ route }: EditorScreenProps<'EditEntry'>): ReactNode {
  const { entryId, dateKey } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  // Read once: a save can move the entry to another month while the form is still closing.
  const [entry] = useState(() => selectEntry(store.getState(), entryId, dateKey));
  return entry ? (
    <EntryEditor initialDraft={createEditDraft(entry)} editedEntry={entry} />
  ) : (
    <MissingDrink title={t('form.editTitle')} />
  );
}

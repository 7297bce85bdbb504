import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import type { EntryDraft } from '../../domain/entryDraft';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { Entry } from '../../domain/types';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { DeleteEntryDialog } from '../drinks/DeleteEntryDialog';
import { ErrorText } from '../ErrorText';
import { FieldGrid } from '../form/FieldGrid';
import { FormScreen } from '../form/FormScreen';
import { ServingFields } from '../form/ServingFields';
import { SyrupFields } from '../form/SyrupFields';
import { TypeSelector } from '../form/TypeSelector';
import { TextField } from '../TextField';
import { EntryFigures } from './EntryFigures';
import { EntryHeadline } from './EntryHeadline';
import { RatingField } from './RatingField';

type Props = { initialDraft: EntryDraft; editedEntry?: Entry };

export function EntryEditor({ initialDraft, editedEntry }: Props): ReactNode {
  const { t } = useTranslation();
  const describeError = useFieldErrorText();
  const form = useEntryForm(initialDraft, editedEntry);
  const { draft, setDraft, setType, setServing, setRating, errors } = form;
  const scrollView = useRef<ScrollView>(null);
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // On a small phone the keyboard leaves room for the note and Save only.
  const isTypingNote = useIsKeyboardVisible() && isNoteFocused;

  function keepNoteInView(): void {
    if (isTypingNote) {
      scrollView.current?.scrollToEnd();
    }
  }

  function saveOrShowErrors(): void {
    Keyboard.dismiss();
    if (errors.date) {
      scrollView.current?.scrollTo({ y: 0 });
    } else if (errors.note ?? errors.price ?? errors.kcal) {
      scrollView.current?.scrollToEnd();
    }
    form.saveDraft();
  }

  return (
    <FormScreen
      title={t(editedEntry ? 'form.editTitle' : 'form.newTitle')}
      form={form}
      figures={!isTypingNote && <EntryFigures draft={draft} errors={errors} onChange={setDraft} />}
      onSave={saveOrShowErrors}
      onDelete={editedEntry && (() => setIsConfirmingDelete(true))}
      scrollRef={scrollView}
      onResize={keepNoteInView}
    >
      <EntryHeadline
        draft={draft}
        onChangeTime={consumedAt => setDraft({ ...draft, consumedAt })}
      />
      <ErrorText message={errors.date && t('fieldErrors.future_date')} />
      <TypeSelector type={draft.type} onChange={setType} />
      <ServingFields type={draft.type} serving={draft.serving} onChange={setServing} />
      <FieldGrid>
        <SyrupFields type={draft.type} serving={draft.serving} onChange={setServing} />
        <View style={isNoteFocused || draft.note !== '' ? styles.wideNote : styles.emptyNote}>
          <TextField
            multiline
            label={t('form.note')}
            placeholder={t('form.optional')}
            value={draft.note}
            onChangeText={note => setDraft({ ...draft, note })}
            onFocus={() => setIsNoteFocused(true)}
            onBlur={() => setIsNoteFocused(false)}
            error={describeError(errors.note, MAX_NOTE_LENGTH)}
          />
        </View>
      </FieldGrid>
      {!isTypingNote && <RatingField rating={draft.rating} onChange={setRating} />}
      {editedEntry && isConfirmingDelete && (
        <DeleteEntryDialog
          entry={editedEntry}
          onConfirm={form.deleteEditedEntry}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  emptyNote: { flexGrow: 1, flexBasis: '48.5%', minWidth: 155 },
  wideNote: { width: '100%' },
});

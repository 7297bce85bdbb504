import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { ConfirmDialog } from '../components/ConfirmDialog';
import { ArtworkPicker } from '../components/customDrink/ArtworkPicker';
import { DrinkPreview } from '../components/customDrink/DrinkPreview';
import { IdentityFields } from '../components/customDrink/IdentityFields';
import { FieldGrid } from '../components/form/FieldGrid';
import { FigureFields } from '../components/form/FigureFields';
import { FormScreen } from '../components/form/FormScreen';
import { ServingFields } from '../components/form/ServingFields';
import { SyrupFields } from '../components/form/SyrupFields';
import { TypeSelector } from '../components/form/TypeSelector';
import { Text } from '../components/Text';
import { createDrinkDraft, createEmptyDrinkDraft } from '../domain/drinkDraft';
import type { Drink } from '../domain/types';
import { useAppStore } from '../hooks/redux';
import { useDrinkForm } from '../hooks/useDrinkForm';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import type { EditorScreenProps } from '../navigation/routes';
import { selectCustomDrinks } from '../state/selectors';

export function CustomDrinkScreen({
  navigation,
  route,
}: EditorScreenProps<'CustomDrink'>): ReactNode {
  const { drinkId, name = '', dateKey } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();
  const [editedDrink] = useState(() =>
    selectCustomDrinks(store.getState()).find(drink => drink.id === drinkId),
  );
  const form = useDrinkForm({
    initialDraft: editedDrink ? createDrinkDraft(editedDrink) : createEmptyDrinkDraft(name),
    editedDrink,
    onSaved: leaveEditor,
  });
  const { draft, setDraft, errors } = form;
  const scrollView = useRef<ScrollView>(null);
  const [isTextFocused, setIsTextFocused] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isTypingText = useIsKeyboardVisible() && isTextFocused;

  function leaveEditor(drink: Drink): void {
    if (dateKey) {
      navigation.replace('NewEntry', { drinkKey: drink.id, dateKey });
    } else {
      navigation.goBack();
    }
  }

  function saveOrShowErrors(): void {
    Keyboard.dismiss();
    const saveErrors = form.saveDraft();
    if (saveErrors?.name ?? saveErrors?.brand ?? saveErrors?.aliases) {
      scrollView.current?.scrollTo({ y: 0 });
    } else if (saveErrors) {
      // With large text, the price and calories are at the end of the form.
      scrollView.current?.scrollToEnd();
    }
  }

  const figures = (
    <>
      <DrinkPreview draft={draft} />
      <FigureFields
        priceText={draft.priceText}
        kcalText={draft.kcalText}
        errors={errors}
        footnote={t('customDrink.kcalHint')}
        onChangePrice={priceText => setDraft({ ...draft, priceText })}
        onChangeKcal={kcalText => setDraft({ ...draft, kcalText })}
      />
    </>
  );

  return (
    <FormScreen
      title={t(editedDrink ? 'customDrink.editTitle' : 'customDrink.newTitle')}
      form={form}
      figures={!isTypingText && figures}
      onSave={saveOrShowErrors}
      onDelete={editedDrink && (() => setIsConfirmingDelete(true))}
      scrollRef={scrollView}
    >
      <IdentityFields
        draft={draft}
        errors={errors}
        onChange={setDraft}
        onFocusChange={setIsTextFocused}
      />
      <TypeSelector type={draft.type} onChange={form.setType} />
      <ArtworkPicker imageKey={draft.imageKey} onChange={form.setImageKey} />
      <Text role="heading" variant="section">
        {t('customDrink.defaults')}
      </Text>
      <ServingFields type={draft.type} serving={draft.serving} onChange={form.setServing} />
      <FieldGrid>
        <SyrupFields type={draft.type} serving={draft.serving} onChange={form.setServing} />
      </FieldGrid>
      {editedDrink && isConfirmingDelete && (
        <ConfirmDialog
          title={t('customDrink.deleteTitle')}
          body={t('customDrink.deleteBody', { name: editedDrink.name })}
          onConfirm={() => form.deleteEditedDrink(editedDrink)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}

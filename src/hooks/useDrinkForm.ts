import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import {
  changeDrinkType,
  parseDrinkDraft,
  type DrinkDraft,
  type DrinkErrors,
} from '../domain/drinkDraft';
import { getError } from '../domain/result';
import type { Drink, DrinkType, Serving } from '../domain/types';
import { createDrink, deleteDrink, updateDrink } from '../state/drinkThunks';
import { messageShown, type MessageCode } from '../state/noticesSlice';
import { selectLanguage } from '../state/selectors';
import { useAppDispatch, useAppSelector } from './redux';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

export type DrinkForm = {
  draft: DrinkDraft;
  setDraft: (draft: DrinkDraft) => void;
  // These three keep their identity, so that typing renders no picker again.
  setType: (type: DrinkType) => void;
  setServing: (serving: Serving) => void;
  setImageKey: (imageKey: Drink['imageKey']) => void;
  errors: DrinkErrors;
  isSubmitting: boolean;
  failureCode: MessageCode | null;
  leaveGuard: LeaveGuard;
  /** Returns the errors that prevented the save, if any. */
  saveDraft: () => DrinkErrors | undefined;
  deleteEditedDrink: (drink: Drink) => void;
};

type Options = {
  initialDraft: DrinkDraft;
  /** Undefined for a new drink. */
  editedDrink?: Drink;
  onSaved: (drink: Drink) => void;
};

export function useDrinkForm({ initialDraft, editedDrink, onSaved }: Options): DrinkForm {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const { isSubmitting, failureCode, submitWrite } = useSubmit();
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const leaveGuard = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  const result = parseDrinkDraft(draft, language);

  function saveDraft(): DrinkErrors | undefined {
    setHasTriedToSave(true);
    if (result.isValid) {
      submitWrite(async () => {
        const drink = await dispatch(
          editedDrink ? updateDrink(editedDrink, result.value) : createDrink(result.value),
        );
        leaveGuard.leaveWithoutAsking(() => onSaved(drink));
      });
    }
    return getError(result);
  }

  function deleteEditedDrink(drink: Drink): void {
    submitWrite(async () => {
      await dispatch(deleteDrink(drink.id));
      dispatch(messageShown('drinkDeleted'));
      leaveGuard.leaveWithoutAsking(() => navigation.goBack());
    }, 'deleteFailed');
  }

  return {
    draft,
    setDraft,
    setType: useCallback(type => setDraft(previous => changeDrinkType(previous, type)), []),
    setServing: useCallback(serving => setDraft(previous => ({ ...previous, serving })), []),
    setImageKey: useCallback(imageKey => setDraft(previous => ({ ...previous, imageKey })), []),
    // Uncommitted pinyin makes a name look too long, so errors wait for the first Save.
    errors: (hasTriedToSave && getError(result)) || {},
    isSubmitting,
    failureCode,
    leaveGuard,
    saveDraft,
    deleteEditedDrink,
  };
}

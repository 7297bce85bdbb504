import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getDrinkKey } from '../../domain/drinkUsage';
import {
  changeCalories,
  changePrice,
  estimateDraftCalories,
  resetCalories,
  type EntryDraft,
  type EntryErrors,
} from '../../domain/entryDraft';
import { formatDecimalCents } from '../../domain/numbers';
import { FigureFields } from '../form/FigureFields';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PriceChips } from './PriceChips';

/** Mostly upwards, so that the target stays off the digits below it. */
const RESET_HIT_SLOP = { top: 21, bottom: 7, left: 8, right: 12 };

type Props = { draft: EntryDraft; errors: EntryErrors; onChange: (draft: EntryDraft) => void };

export function EntryFigures({ draft, errors, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isEditingPrice, setIsEditingPrice] = useState(false);

  function selectPrice(priceCents: number): void {
    onChange(changePrice(draft, formatDecimalCents(priceCents)));
    setIsEditingPrice(false);
    Keyboard.dismiss();
  }

  const resetLink = draft.kcalSource !== 'estimate' && (
    <Touchable hitSlop={RESET_HIT_SLOP} onPress={() => onChange(resetCalories(draft))}>
      <Text variant="captionStrong" color="primary">
        {t('form.resetCalories')}
      </Text>
    </Touchable>
  );

  return (
    <FigureFields
      priceText={draft.priceText}
      kcalText={draft.kcalText}
      kcalPlaceholder={String(estimateDraftCalories(draft))}
      kcalAccessory={resetLink}
      errors={errors}
      footnote={t('app.disclaimer')}
      onChangePrice={text => onChange(changePrice(draft, text))}
      onChangeKcal={text => onChange(changeCalories(draft, text))}
      onFocusField={field => setIsEditingPrice(field === 'price')}
    >
      {isEditingPrice && <PriceChips drinkKey={getDrinkKey(draft.drink)} onSelect={selectPrice} />}
    </FigureFields>
  );
}

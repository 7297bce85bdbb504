import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_KCAL, MAX_PRICE_CENTS } from '../../domain/limits';
import type { FieldError } from '../../domain/validation';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTextOverflow } from '../../hooks/useTextOverflow';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { TextField } from '../TextField';

type Props = {
  priceText: string;
  kcalText: string;
  kcalPlaceholder?: string;
  kcalAccessory?: ReactNode;
  errors: { price?: FieldError; kcal?: FieldError };
  footnote: string;
  onChangePrice: (text: string) => void;
  onChangeKcal: (text: string) => void;
  onFocusField?: (field: 'price' | 'kcal') => void;
  /** Shown between the fields and the footnote. */
  children?: ReactNode;
};

export function FigureFields({
  priceText,
  kcalText,
  kcalPlaceholder,
  kcalAccessory,
  errors,
  footnote,
  onChangePrice,
  onChangeKcal,
  onFocusField,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  const describeError = useFieldErrorText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { hasOverflowed, checkLayout } = useTextOverflow('caption', '');
  // `returnKeyType` gives the iOS number pads, which have no return key, a Done toolbar.
  const inputProps = { isFigure: true, selectTextOnFocus: true, returnKeyType: 'done' } as const;

  return (
    <>
      <View style={[styles.fields, !hasOverflowed && styles.row]}>
        <View style={!hasOverflowed && styles.priceColumn}>
          <TextField
            {...inputProps}
            label={t('form.price')}
            prefix={currency}
            placeholder="0"
            inputMode="decimal"
            value={priceText}
            onChangeText={onChangePrice}
            onFocus={() => onFocusField?.('price')}
            onLabelLayout={checkLayout}
            error={describeError(errors.price, MAX_PRICE_CENTS / 100)}
          />
        </View>
        <View style={!hasOverflowed && styles.kcalColumn}>
          <TextField
            {...inputProps}
            label={t('form.calories')}
            accessory={kcalAccessory}
            placeholder={kcalPlaceholder}
            inputMode="numeric"
            value={kcalText}
            onChangeText={onChangeKcal}
            onFocus={() => onFocusField?.('kcal')}
            error={describeError(errors.kcal, MAX_KCAL)}
          />
        </View>
      </View>
      {children}
      {!isKeyboardVisible && (
        <Text variant="caption" color="onSurfaceVariant">
          {footnote}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  priceColumn: { flexGrow: 1, flexBasis: 134 },
  // Wider, for the link beside its label.
  kcalColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 176 },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CURRENCY_LENGTH } from '../../domain/limits';
import { getError } from '../../domain/result';
import { YUAN_SYMBOL } from '../../domain/settings';
import { parseCurrencySymbol } from '../../domain/validation';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettingSheet } from '../../hooks/useSettingSheet';
import { SPACING } from '../../theme/tokens';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { TextField } from '../TextField';

const COMMON_SYMBOLS = [YUAN_SYMBOL, '$', '€', '£', 'HK$', 'NT$', 'S$', 'RM', '₩', '฿'];

type Props = { onClose: () => void };

export function CurrencySheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  const describeError = useFieldErrorText();
  const { failureMessage, saveSettings } = useSettingSheet(onClose);
  const [text, setText] = useState(currency);
  const result = parseCurrencySymbol(text);

  function saveSymbol(): void {
    if (result.isValid) {
      saveSettings({ currency: result.value });
    }
  }

  return (
    <BottomSheet title={t('settings.currency')} onClose={onClose}>
      <Text color="onSurfaceVariant">{t('settings.currencyHint')}</Text>
      <View style={styles.chips}>
        {COMMON_SYMBOLS.map(symbol => (
          <Chip
            key={symbol}
            role="radio"
            label={symbol}
            isSelected={symbol === text}
            onPress={() => setText(symbol)}
          />
        ))}
      </View>
      <TextField
        label={t('settings.currency')}
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveSymbol}
        error={describeError(getError(result), MAX_CURRENCY_LENGTH)}
      />
      <ErrorText message={failureMessage} />
      <Button label={t('actions.save')} onPress={saveSymbol} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

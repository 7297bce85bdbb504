import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GOAL_RULES, parseGoalLimit } from '../../domain/goals';
import { getError } from '../../domain/result';
import type { GoalKind } from '../../domain/settings';
import { useAppSelector } from '../../hooks/redux';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettingSheet } from '../../hooks/useSettingSheet';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { TextField } from '../TextField';

type Props = { kind: GoalKind; onClose: () => void };

export function GoalSheet({ kind, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  const describeError = useFieldErrorText();
  const { failureMessage, saveSettings } = useSettingSheet(onClose);
  const limit = useAppSelector(state => state.settings[kind]);
  const isMoney = kind === 'monthlyBudgetCents';
  const unitSize = isMoney ? 100 : 1;
  const [text, setText] = useState(limit === null ? '' : String(limit / unitSize));
  const result = parseGoalLimit(kind, text);

  function saveLimit(): void {
    if (result.isValid) {
      saveSettings({ [kind]: result.value });
    }
  }

  return (
    <BottomSheet title={t(`goals.${kind}.name`)} onClose={onClose}>
      <Text color="onSurfaceVariant">
        {t(`goals.${kind}.hint`)}
        {isMoney && `\n${t('goals.paceHint')}`}
      </Text>
      <TextField
        isFigure
        autoFocus
        selectTextOnFocus
        label={t(`goals.${kind}.name`)}
        prefix={isMoney ? currency : undefined}
        inputMode={isMoney ? 'decimal' : 'numeric'}
        value={text}
        onChangeText={setText}
        returnKeyType="done"
        onSubmitEditing={saveLimit}
        error={describeError(getError(result), GOAL_RULES[kind].maxLimit / unitSize)}
      />
      <ErrorText message={failureMessage} />
      <Button label={t('actions.save')} onPress={saveLimit} />
      {limit !== null && (
        <Button
          isCompact
          variant="text"
          label={t('goals.clear')}
          onPress={() => saveSettings({ [kind]: null })}
        />
      )}
    </BottomSheet>
  );
}

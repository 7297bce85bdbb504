import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createMonthKey, getFirstDateKey, getYear } from '../../domain/dates';
import { getMonthEntries } from '../../domain/log';
import type { MonthKey } from '../../domain/types';
import { useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { selectLog } from '../../state/selectors';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { BottomSheet } from '../BottomSheet';
import { PeriodStepper } from '../PeriodStepper';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = {
  monthKey: MonthKey;
  currentMonthKey: MonthKey;
  onSelect: (monthKey: MonthKey) => void;
  onClose: () => void;
};

export function MonthPickerSheet({
  monthKey,
  currentMonthKey,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatCups } = useFormatter();
  const log = useAppSelector(selectLog);
  const [year, setYear] = useState(getYear(monthKey));
  const monthKeys = Array.from({ length: 12 }, (_, index) => createMonthKey(year, index));

  return (
    <BottomSheet title={t('calendar.chooseMonth')} onClose={onClose}>
      <PeriodStepper
        unit="year"
        label={formatDate(`${year}-01-01`, 'year')}
        hasNext={year < getYear(currentMonthKey)}
        onPrevious={() => setYear(year - 1)}
        onNext={() => setYear(year + 1)}
      />
      <View role="radiogroup" aria-label={t('calendar.chooseMonth')} style={styles.grid}>
        {monthKeys.map(key => {
          const cupCount = getMonthEntries(log, key).length;
          const isSelected = key === monthKey;
          const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
          return (
            <Touchable
              key={key}
              role="radio"
              aria-label={`${formatDate(getFirstDateKey(key), 'monthYear')}, ${formatCups(cupCount)}`}
              aria-checked={isSelected}
              disabled={key > currentMonthKey}
              onPress={() => onSelect(key)}
              style={[
                styles.month,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surfaceContainer },
              ]}
            >
              <Text variant="section">{formatDate(getFirstDateKey(key), 'shortMonth')}</Text>
              {cupCount > 0 && (
                <Text variant="caption" color={color} isCentered>
                  {formatCups(cupCount)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});

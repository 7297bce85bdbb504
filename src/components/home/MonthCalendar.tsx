import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFirstDateKey, getMonthKey, shiftMonthKey } from '../../domain/dates';
import { METRICS } from '../../domain/totals';
import type { DateKey, MonthKey } from '../../domain/types';
import { useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { selectCalendar, selectMonthTotals } from '../../state/logSelectors';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ShrinkingText } from '../ShrinkingText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CalendarDayCell } from './CalendarDayCell';
import { MonthPickerSheet } from './MonthPickerSheet';
import { WeekdayHeadings } from './WeekdayHeadings';

type Props = { todayKey: DateKey; onOpenDay: (dateKey: DateKey) => void };

export const MonthCalendar = memo(function MonthCalendarBase({
  todayKey,
  onOpenDay,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentMonthKey = getMonthKey(todayKey);
  // Null follows the current month, also when that changes at midnight.
  const [otherMonthKey, setOtherMonthKey] = useState<MonthKey | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthKey = otherMonthKey ?? currentMonthKey;
  const weeks = useAppSelector(state => selectCalendar(state, monthKey));
  const totals = useAppSelector(state => selectMonthTotals(state, monthKey));

  function showMonth(key: MonthKey): void {
    setOtherMonthKey(key === currentMonthKey ? null : key);
    setIsPickerOpen(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          accessibilityHint={t('calendar.chooseMonth')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}
        >
          <ShrinkingText variant="section" smallerVariant="chip" style={styles.monthLabel}>
            {formatter.formatDate(getFirstDateKey(monthKey), 'monthYear')}
          </ShrinkingText>
          <Icon glyph={ChevronDown} size={16} />
        </Touchable>
        <IconButton
          glyph={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => showMonth(shiftMonthKey(monthKey, -1))}
        />
        <IconButton
          glyph={ChevronRight}
          label={t('calendar.nextMonth')}
          onPress={() => showMonth(shiftMonthKey(monthKey, 1))}
        />
      </View>
      <WeekdayHeadings todayKey={todayKey} />
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map((day, columnIndex) =>
            day ? (
              <CalendarDayCell
                key={columnIndex}
                {...day}
                todayKey={todayKey}
                formatter={formatter}
                onPress={onOpenDay}
              />
            ) : (
              <View key={columnIndex} style={styles.blankCell} />
            ),
          )}
        </View>
      ))}
      {monthKey !== currentMonthKey && (
        <View style={styles.footer}>
          <Text variant="label" color="onSurfaceVariant" style={styles.monthLabel}>
            {METRICS.map(metric => formatter.formatMetric(metric, totals[metric])).join(' · ')}
          </Text>
          <Button
            isCompact
            variant="text"
            label={t('calendar.backToToday')}
            onPress={() => showMonth(currentMonthKey)}
          />
        </View>
      )}
      {isPickerOpen && (
        <MonthPickerSheet
          monthKey={monthKey}
          currentMonthKey={currentMonthKey}
          onSelect={showMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  monthButton: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  monthLabel: { flexShrink: 1 },
  week: { flexDirection: 'row' },
  blankCell: { flex: 1, paddingHorizontal: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});

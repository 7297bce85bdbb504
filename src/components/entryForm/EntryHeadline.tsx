import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  getDateKey,
  getTimeOfDay,
  getYear,
  parseDateKey,
  parseLocalTime,
  parseTimeOfDay,
  replaceDate,
  replaceTimeOfDay,
  toDateKey,
  toTimeOfDay,
} from '../../domain/dates';
import { getDrawnDrink, type EntryDraft } from '../../domain/entryDraft';
import type { WallClockTime } from '../../domain/types';
import { useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { selectTodayKey } from '../../state/selectors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { DateTimeDialog } from '../DateTimeDialog';
import { LiveCup } from '../form/LiveCup';
import { Icon } from '../Icon';
import { ShrinkingText } from '../ShrinkingText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type PickerButtonProps = { glyph: LucideIcon; label: string; value: string; onPress: () => void };

function PickerButton({ glyph, label, value, onPress }: PickerButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.buttonTarget}>
      <View style={[styles.button, { backgroundColor: colors.surface }]}>
        <Icon glyph={glyph} size={14} />
        <Text variant="label" style={styles.buttonText}>
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

type Props = { draft: EntryDraft; onChangeTime: (consumedAt: WallClockTime) => void };

/** The drink being logged, with its date and time. */
export function EntryHeadline({ draft, onChangeTime }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatBrand, formatDate } = useFormatter();
  const todayKey = useAppSelector(selectTodayKey);
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const { consumedAt } = draft;
  const dateKey = getDateKey(consumedAt);
  const dateStyle = getYear(dateKey) === getYear(todayKey) ? 'shortMonthDay' : 'shortFullDate';

  function showPicker(mode: 'date' | 'time'): void {
    Keyboard.dismiss();
    setOpenPicker(mode);
  }

  function applyTime(time: WallClockTime): void {
    setOpenPicker(null);
    onChangeTime(time);
  }

  return (
    <Card background="primaryContainer" style={styles.card}>
      <LiveCup drink={getDrawnDrink(draft)} />
      <View style={styles.texts}>
        <Text variant="label" color="onPrimaryContainer">
          {formatBrand(draft.drink.brand)}
        </Text>
        <ShrinkingText variant="header" smallerVariant="section" color="onPrimaryContainer">
          {formatName(draft.drink)}
        </ShrinkingText>
        <View style={styles.buttons}>
          <PickerButton
            glyph={Calendar}
            label={t('form.date')}
            value={dateKey === todayKey ? t('days.today') : formatDate(dateKey, dateStyle)}
            onPress={() => showPicker('date')}
          />
          <PickerButton
            glyph={Clock}
            label={t('form.time')}
            value={getTimeOfDay(consumedAt)}
            onPress={() => showPicker('time')}
          />
        </View>
      </View>
      {openPicker === 'date' && (
        <DateTimeDialog
          mode="date"
          title={t('form.date')}
          value={parseDateKey(dateKey)}
          maximumDate={parseLocalTime(todayKey, '23:59')}
          onConfirm={date => applyTime(replaceDate(consumedAt, toDateKey(date)))}
          onCancel={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'time' && (
        <DateTimeDialog
          mode="time"
          title={t('form.time')}
          value={parseTimeOfDay(getTimeOfDay(consumedAt))}
          onConfirm={date => applyTime(replaceTimeOfDay(consumedAt, toTimeOfDay(date)))}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    gap: SPACING.sm,
  },
  texts: { flex: 1, paddingTop: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  buttonTarget: { maxWidth: '100%', minHeight: MIN_TARGET_SIZE, paddingVertical: 6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.chip,
  },
  buttonText: { flexShrink: 1 },
});

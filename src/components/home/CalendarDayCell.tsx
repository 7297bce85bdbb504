import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../domain/calendar';
import { getDayOfMonth } from '../../domain/dates';
import { TYPE_LABELS } from '../../domain/servingLabels';
import type { DateKey } from '../../domain/types';
import type { Formatter } from '../../i18n/formatter';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { TypeIcon } from '../artwork/TypeIcon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A seventh of a 320-point screen holds two digits up to this font scale. */
export const MAX_CALENDAR_FONT_SCALE = 1.6;

type Props = CalendarDay & {
  todayKey: DateKey;
  formatter: Formatter;
  onPress: (dateKey: DateKey) => void;
};

export const CalendarDayCell = memo(function CalendarDayCellBase({
  dateKey,
  cupCount,
  latestType,
  todayKey,
  formatter,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const date = formatter.formatDate(dateKey, 'monthDay');
  const label = latestType
    ? t('calendar.loggedDay', {
        date,
        cups: formatter.formatCups(cupCount),
        type: TYPE_LABELS[latestType][formatter.language].toLowerCase(),
      })
    : t('calendar.emptyDay', { date });
  const isToday = dateKey === todayKey;

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isToday ? t('days.today') : undefined}
      onPress={() => onPress(dateKey)}
      style={styles.cell}
    >
      {isToday && <View style={[styles.todayRing, { borderColor: colors.primary }]} />}
      {latestType ? (
        <View style={[styles.tile, { backgroundColor: colors.artworkBackground }]}>
          <View style={styles.corners}>
            <Text
              variant="badge"
              color="onArtwork"
              maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
              style={styles.cornerNumber}
            >
              {getDayOfMonth(dateKey)}
            </Text>
            {cupCount > 1 && (
              <View style={[styles.badge, { backgroundColor: colors.badge }]}>
                <Text variant="badge" color="onBadge" allowFontScaling={false} isCentered>
                  {cupCount}
                </Text>
              </View>
            )}
          </View>
          <View style={styles.icon}>
            <TypeIcon type={latestType} size={32} />
          </View>
        </View>
      ) : (
        <Text
          variant="label"
          color={dateKey > todayKey ? 'onSurfaceMuted' : 'onSurface'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          isCentered
        >
          {getDayOfMonth(dateKey)}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: 1,
    paddingVertical: 2,
  },
  tile: { flexGrow: 1, justifyContent: 'space-between', padding: 2, borderRadius: 14 },
  // The badge moves below the number when large text leaves no room beside it.
  corners: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  cornerNumber: { paddingLeft: 3 },
  icon: { alignItems: 'flex-end', marginTop: -5 },
  todayRing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    right: -1,
    borderWidth: 2,
    borderRadius: RADII.field,
  },
  badge: {
    margin: -3,
    marginLeft: 'auto',
    minWidth: 16,
    paddingHorizontal: 2,
    paddingVertical: 1,
    borderRadius: RADII.full,
  },
});

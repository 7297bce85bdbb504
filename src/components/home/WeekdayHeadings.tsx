import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPeriod, listDateKeys } from '../../domain/periods';
import type { DateKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useTextOverflow } from '../../hooks/useTextOverflow';
import { Text } from '../Text';
import { MAX_CALENDAR_FONT_SCALE } from './CalendarDayCell';

type Props = { todayKey: DateKey };

export const WeekdayHeadings = memo(function WeekdayHeadingsBase({ todayKey }: Props): ReactNode {
  const { formatDate, language } = useFormatter();
  const { hasOverflowed, checkLayout } = useTextOverflow('captionStrong', language);
  return (
    <View aria-hidden style={styles.row}>
      {listDateKeys(getPeriod('week', todayKey)).map(dateKey => (
        <Text
          key={dateKey}
          variant="captionStrong"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          isCentered
          onLayout={checkLayout}
          style={styles.heading}
        >
          {formatDate(dateKey, hasOverflowed ? 'weekdayInitial' : 'weekdayHeading')}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 6 },
  heading: { flex: 1 },
});

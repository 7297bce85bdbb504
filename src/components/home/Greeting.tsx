import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDateKey } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { IconButton } from '../IconButton';
import { ShrinkingText } from '../ShrinkingText';
import { Text } from '../Text';

type Props = { currentTime: number; todayCupCount: number; onOpenHistory: () => void };

function getDayPart(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting({ currentTime, todayCupCount, onOpenHistory }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatCups } = useFormatter();
  const now = new Date(currentTime);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <ShrinkingText role="heading" variant="title" smallerVariant="header">
          {t(`home.${getDayPart(now.getHours())}`)}
        </ShrinkingText>
        <Text color="onSurfaceVariant">
          {formatDay(toDateKey(now))}
          {todayCupCount > 0 && ` · ${t('home.cupsToday', { cups: formatCups(todayCupCount) })}`}
        </Text>
      </View>
      <IconButton glyph={History} label={t('history.title')} onPress={onOpenHistory} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});

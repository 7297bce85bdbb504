import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDateKey, toTimeOfDay } from '../../domain/dates';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { useLongTask } from '../../hooks/useLongTask';
import { exportBackup } from '../../state/exportThunks';
import { SPACING } from '../../theme/tokens';
import { DrinkThumbnail } from '../artwork/DrinkThumbnail';
import { TYPE_DRINKS } from '../artwork/TypeIcon';
import { Button } from '../Button';
import { Card } from '../Card';
import { TaskProgress } from '../TaskProgress';
import { Text } from '../Text';

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatter();
  const { progress, runLongTask } = useLongTask();
  const lastBackupAt = useAppSelector(state => state.settings.lastBackupAt);

  function describeLastBackup(time: Date): string {
    const date = formatDate(toDateKey(time), 'fullDate');
    return t('backup.lastBackup', { date, time: toTimeOfDay(time) });
  }

  return (
    <Card background="primaryContainer" title={t('backup.backupTitle')}>
      <View style={styles.explanation}>
        <DrinkThumbnail drink={TYPE_DRINKS.milk_tea} size={64} isOnTint />
        <Text color="onPrimaryContainer" style={styles.body}>
          {t('backup.backupBody')}
        </Text>
      </View>
      <Text variant="label" color="onPrimaryContainer">
        {lastBackupAt ? describeLastBackup(new Date(lastBackupAt)) : t('backup.noBackup')}
      </Text>
      {progress === null ? (
        <Button
          glyph={Share}
          label={t('backup.create')}
          onPress={() => runLongTask(onProgress => dispatch(exportBackup(onProgress)))}
        />
      ) : (
        <TaskProgress label={t('backup.working')} fraction={progress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: { flex: 1 },
});

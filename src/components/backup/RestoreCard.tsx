import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/redux';
import { selectHasUnreadableKey } from '../../state/selectors';
import { Button } from '../Button';
import { Card } from '../Card';
import { TaskProgress } from '../TaskProgress';
import { Text } from '../Text';

type Props = { progress: number | null; onChooseFile: () => void };

export function RestoreCard({ progress, onChooseFile }: Props): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useAppSelector(selectHasUnreadableKey);
  return (
    <Card title={t('backup.restoreTitle')}>
      <Text color="onSurfaceVariant">{t('backup.restoreBody')}</Text>
      {isBlocked && (
        <Text variant="label" color="error">
          {t('backup.restoreBlocked')}
        </Text>
      )}
      {progress === null ? (
        <Button
          variant="tonal"
          glyph={FileUp}
          label={t('backup.restore')}
          isDisabled={isBlocked}
          onPress={onChooseFile}
        />
      ) : (
        <TaskProgress label={t('importing.reading')} fraction={progress} />
      )}
    </Card>
  );
}

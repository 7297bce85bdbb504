import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../domain/transfer/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportFlow, ImportStep } from '../../hooks/useImportFlow';
import { Button } from '../Button';
import { TaskProgress } from '../TaskProgress';
import { Text } from '../Text';

function hasChanges({ entries, drinks, restoredPreferenceCount }: ImportSummary): boolean {
  const recordCount =
    entries.addedCount + entries.updatedCount + drinks.addedCount + drinks.updatedCount;
  return recordCount + restoredPreferenceCount > 0;
}

type Props = { step: ImportStep; flow: ImportFlow };

export function ImportStepActions({ step, flow }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const chooseAnotherButton = (
    <Button label={t('importing.chooseAnother')} onPress={flow.chooseFile} />
  );

  if (flow.progress !== null) {
    return <TaskProgress label={t('backup.working')} fraction={flow.progress} />;
  }
  switch (step.status) {
    case 'refused':
      return chooseAnotherButton;
    case 'ambiguous_dates':
      return (
        [
          ['day_first', step.dayFirstKey],
          ['month_first', step.monthFirstKey],
        ] as const
      ).map(([dateOrder, dateKey]) => (
        <Button
          key={dateOrder}
          variant="tonal"
          label={t(`importing.${dateOrder}`, { date: formatDate(dateKey, 'fullDate') })}
          onPress={() => flow.chooseDateOrder(dateOrder)}
        />
      ));
    case 'ready':
      return hasChanges(step.summary) ? (
        <Button
          label={t('importing.confirm')}
          onPress={() => flow.confirmImport(step.file, step.summary)}
        />
      ) : (
        <>
          <Text color="onSurfaceVariant" isCentered>
            {t('importing.nothingNew')}
          </Text>
          {chooseAnotherButton}
        </>
      );
    case 'done':
      return (
        <>
          <Button
            variant="tonal"
            label={t('importing.viewHistory')}
            onPress={() => navigation.navigate('History')}
          />
          <Button label={t('actions.done')} onPress={flow.closeFile} />
        </>
      );
  }
}

import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupCard } from '../components/backup/BackupCard';
import { ImportStepActions } from '../components/backup/ImportStepActions';
import { ImportStepContent } from '../components/backup/ImportStepContent';
import { RestoreCard } from '../components/backup/RestoreCard';
import { StorageWarning } from '../components/backup/StorageWarning';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { useAppSelector } from '../hooks/redux';
import { useImportFlow } from '../hooks/useImportFlow';
import { selectProblems } from '../state/selectors';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const problems = useAppSelector(selectProblems);
  const flow = useImportFlow();
  const { step } = flow;

  // Going back closes the file first, and waits for work in progress.
  usePreventRemove(step !== null, () => flow.progress === null && flow.closeFile());

  if (step) {
    return (
      <Screen
        header={<ScreenHeader title={t('backup.restore')} subtitle={flow.filename} />}
        footer={<ImportStepActions step={step} flow={flow} />}
      >
        <ScreenScrollView key={step.status}>
          <ImportStepContent step={step} />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('backup.title')} />}>
      <ScreenScrollView>
        {problems.length > 0 && <StorageWarning problems={problems} screen="backup" />}
        <BackupCard />
        <RestoreCard progress={flow.progress} onChooseFile={flow.chooseFile} />
      </ScreenScrollView>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';

type Props = { title: string };

/** Shown when the record that an editor was opened for was removed just before. */
export function MissingDrink({ title }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        imageKey="glass/water"
        title={t('form.missingTitle')}
        body={t('form.missingBody')}
      />
    </Screen>
  );
}

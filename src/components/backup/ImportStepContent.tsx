import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_BYTES } from '../../domain/limits';
import type { FileRefusal, ImportStep } from '../../hooks/useImportFlow';
import { formatInteger } from '../../i18n/numberFormats';
import { EmptyState } from '../EmptyState';
import { ImportReview } from './ImportReview';

function describeRefusal(refusal: FileRefusal, t: TFunction): string {
  switch (refusal.code) {
    case 'missing_column':
      return t('refusals.missing_column', { column: t(`columns.${refusal.column}`) });
    case 'broken_quotes':
      return t('refusals.broken_quotes', { rowNumber: refusal.rowNumber });
    case 'too_many_entries':
      return t('refusals.too_many_entries', { maxCount: formatInteger(refusal.maxCount) });
    case 'too_large':
      return t('refusals.too_large', { maxMegabytes: MAX_IMPORT_BYTES / 1024 / 1024 });
    default:
      return t(`refusals.${refusal.code}`);
  }
}

type Props = { step: ImportStep };

export function ImportStepContent({ step }: Props): ReactNode {
  const { t } = useTranslation();
  switch (step.status) {
    case 'refused':
      return (
        <EmptyState
          imageKey="glass/water"
          title={t('importing.refusedTitle')}
          body={describeRefusal(step.refusal, t)}
        />
      );
    case 'ambiguous_dates':
      return (
        <EmptyState
          imageKey="mug/espresso"
          title={t('importing.dateOrderTitle')}
          body={t('importing.dateOrderBody', { example: step.exampleText })}
        />
      );
    case 'ready':
      return <ImportReview file={step.file} summary={step.summary} />;
    case 'done':
      return (
        <EmptyState
          imageKey="cup/matcha"
          title={t('importing.doneTitle')}
          body={t('importing.doneBody', step.summary.entries)}
        />
      );
  }
}

import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFile, ImportSummary } from '../../domain/transfer/types';
import { formatInteger } from '../../i18n/numberFormats';
import { Card } from '../Card';
import { FigureRow } from '../FigureRow';
import { Text } from '../Text';
import { EntrySamples } from './EntrySamples';
import { RowErrorList } from './RowErrorList';

type Props = { file: ImportFile; summary: ImportSummary };

function listRemarks({ file, summary }: Props, t: TFunction): string[] {
  const { unknownColumns, defaultedColumns, unknownOptionRowCount, multiCupRowCount } = file;
  const separator = t('app.listSeparator');
  const defaultedNames = defaultedColumns.map(column => t(`columns.${column}`));
  return [
    !file.isComplete && t('importing.incomplete'),
    summary.entries.updatedCount > 0 &&
      t('importing.updatedEntries', { count: summary.entries.updatedCount }),
    file.drinks.length > 0 && t('importing.drinks', summary.drinks),
    summary.restoredPreferenceCount > 0 &&
      t('importing.preferences', { count: summary.restoredPreferenceCount }),
    unknownColumns.length > 0 &&
      t('importing.unknownColumns', { columns: unknownColumns.join(separator) }),
    defaultedNames.length > 0 &&
      t('importing.defaultedColumns', { columns: defaultedNames.join(separator) }),
    unknownOptionRowCount > 0 && t('importing.unknownOptions', { count: unknownOptionRowCount }),
    multiCupRowCount > 0 && t('importing.multiCupRows', { count: multiCupRowCount }),
  ].filter(remark => remark !== false);
}

/** What confirming the import would change. */
export function ImportReview({ file, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const remarks = listRemarks({ file, summary }, t);
  return (
    <>
      <Card background="primaryContainer" title={t('importing.entries')}>
        <FigureRow
          labelColor="onPrimaryContainer"
          figures={[
            { label: t('importing.added'), value: formatInteger(summary.entries.addedCount) },
            { label: t('importing.existing'), value: formatInteger(summary.entries.existingCount) },
            { label: t('importing.unreadable'), value: formatInteger(file.rowErrors.length) },
          ]}
        />
      </Card>
      {file.entries.length > 0 && <EntrySamples entries={file.entries} />}
      {remarks.length > 0 && (
        <Card title={t('importing.notesTitle')}>
          {remarks.map(remark => (
            <Text key={remark} color="onSurfaceVariant">
              {remark}
            </Text>
          ))}
        </Card>
      )}
      {file.rowErrors.length > 0 && <RowErrorList file={file} />}
    </>
  );
}

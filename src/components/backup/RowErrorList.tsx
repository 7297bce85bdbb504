import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportFile } from '../../domain/transfer/types';
import { formatInteger } from '../../i18n/numberFormats';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

const PAGE_SIZE = 20;

type Props = { file: ImportFile };

export function RowErrorList({ file: { kind, rowErrors } }: Props): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const hiddenCount = rowErrors.length - shownCount;
  return (
    <Card title={t('importing.errorsTitle')}>
      {rowErrors.slice(0, shownCount).map(({ rowNumber, column, code, value }, index) => {
        const position = t(kind === 'csv' ? 'importing.row' : 'importing.record', { rowNumber });
        const cell = [column && t(`columns.${column}`), value]
          .filter(Boolean)
          .join(t('app.labelSeparator'));
        return (
          <View key={index} accessible>
            <Text variant="label">{`${position} · ${t(`rowErrors.${code}`)}`}</Text>
            {cell !== '' && <Text color="onSurfaceVariant">{cell}</Text>}
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="tonal"
          label={t('importing.moreErrors', { value: formatInteger(hiddenCount) })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

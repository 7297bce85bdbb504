import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useLongTask } from '../../hooks/useLongTask';
import { formatInteger } from '../../i18n/numberFormats';
import { exportCsv } from '../../state/exportThunks';
import { selectEntryCount } from '../../state/logSelectors';
import { selectCustomDrinks } from '../../state/selectors';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { progress, runLongTask } = useLongTask();
  const drinkCount = useAppSelector(selectCustomDrinks).length;
  const entryCount = useAppSelector(selectEntryCount);
  const exportStatus =
    progress === null
      ? t('units.entries', { count: entryCount, value: formatInteger(entryCount) })
      : `${formatInteger(progress * 100)}%`;

  return (
    <ListGroup title={t('settings.data')}>
      <ListRow
        glyph={NotebookPen}
        label={t('customDrink.listTitle')}
        value={formatInteger(drinkCount)}
        onPress={() => navigation.navigate('CustomDrinks')}
      />
      <ListRow
        glyph={Share}
        label={t('settings.exportCsv')}
        value={exportStatus}
        accessibleName={t('settings.exportCsv')}
        isDisabled={entryCount === 0}
        onPress={() => runLongTask(onProgress => dispatch(exportCsv(onProgress)))}
      />
      <ListRow
        glyph={ArchiveRestore}
        label={t('backup.title')}
        onPress={() => navigation.navigate('Backup')}
      />
    </ListGroup>
  );
}

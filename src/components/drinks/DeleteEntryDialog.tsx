import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { ConfirmDialog } from '../ConfirmDialog';

type Props = { entry: Entry; onConfirm: (entry: Entry) => void; onClose: () => void };

export function DeleteEntryDialog({ entry, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  return (
    <ConfirmDialog
      title={t('day.deleteTitle')}
      body={t('day.deleteBody', { name: formatName(entry) })}
      onConfirm={() => onConfirm(entry)}
      onClose={onClose}
    />
  );
}

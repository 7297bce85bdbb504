import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import type { DateTimePickerProps } from '../services/types';
import { useTheme } from '../theme/useTheme';

type Props = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'maximumDate' | 'title' | 'onConfirm' | 'onCancel'
>;

/** The system picker, in the app's language and color scheme. */
export function DateTimeDialog(props: Props): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { language } = useFormatter();
  const { colorScheme, colors } = useTheme();
  return (
    <DateTimePicker
      {...props}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      language={language}
      colorScheme={colorScheme}
      accentColor={colors.primary}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Totals } from '../../domain/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { formatInteger } from '../../i18n/numberFormats';
import { SPACING } from '../../theme/tokens';
import { Card } from '../Card';
import { FigureRow } from '../FigureRow';

type Props = { totals: Totals };

export function DayTotals({ totals }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Card background="primaryContainer" style={styles.card}>
      <FigureRow
        labelColor="onPrimaryContainer"
        figures={[
          { label: t('metrics.spendCents'), value: formatMoney(totals.spendCents) },
          { label: t('metrics.cupCount'), value: formatInteger(totals.cupCount) },
          { label: t('metrics.kcalFigure'), value: formatInteger(totals.kcal) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});

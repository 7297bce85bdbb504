import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/tokens';
import { DrinkThumbnail } from '../artwork/DrinkThumbnail';
import { Card } from '../Card';
import { Text } from '../Text';

const SAMPLE_COUNT = 3;

type Props = { entries: Entry[] };

/** The first entries of a file, so that the user can check how dates and prices were read. */
export function EntrySamples({ entries }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatBrand, formatDate, formatMoney } = useFormatter();
  return (
    <Card title={t('importing.samplesTitle')}>
      {entries.slice(0, SAMPLE_COUNT).map(entry => (
        <View key={entry.id} accessible style={styles.row}>
          <DrinkThumbnail drink={entry} size={44} />
          <View style={styles.texts}>
            <Text variant="label">{formatName(entry)}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {[
                formatDate(entry.dateKey, 'shortFullDate'),
                formatBrand(entry.brand),
                formatMoney(entry.priceCents),
              ].join(' · ')}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

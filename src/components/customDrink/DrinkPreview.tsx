import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { estimateDrinkDraftCalories, type DrinkDraft } from '../../domain/drinkDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/tokens';
import { DrinkThumbnail } from '../artwork/DrinkThumbnail';
import { Text } from '../Text';

type Props = { draft: DrinkDraft };

/** The cup and the calories of the default serving, as they change. */
export function DrinkPreview({ draft }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const kcal = estimateDrinkDraftCalories(draft);
  return (
    <View style={styles.row}>
      <DrinkThumbnail
        drink={{ ...draft.serving, type: draft.type, imageKey: draft.imageKey }}
        size={44}
      />
      {kcal !== null && (
        <Text variant="label" style={styles.estimate}>
          {t('customDrink.estimate', { kcal: formatKcal(kcal) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  estimate: { flex: 1 },
});

import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DrinkKey } from '../../domain/drinkUsage';
import { getDrawnDrink } from '../../domain/entryDraft';
import { useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { selectPrefill } from '../../state/drinkSelectors';
import { RADII, SPACING } from '../../theme/tokens';
import { DrinkThumbnail } from '../artwork/DrinkThumbnail';
import { Card } from '../Card';
import { HorizontalScroller } from '../HorizontalScroller';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const CARD_COUNT = 8;

type Actions = { onOpen: (drinkKey: DrinkKey) => void; onRepeat: (drinkKey: DrinkKey) => void };

function RecentDrinkCard({
  drinkKey,
  onOpen,
  onRepeat,
}: Actions & { drinkKey: DrinkKey }): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatBrand, formatMoney } = useFormatter();
  const prefill = useAppSelector(state => selectPrefill(state, drinkKey));
  if (!prefill) {
    return null;
  }
  const name = formatName(prefill.drink);
  const brand = formatBrand(prefill.drink.brand);
  const price = formatMoney(prefill.priceCents ?? 0);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${name}, ${brand}, ${price}`}
        onPress={() => onOpen(drinkKey)}
        style={styles.drink}
      >
        <DrinkThumbnail drink={getDrawnDrink(prefill)} size={48} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {`${price} · ${brand}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        glyph={Plus}
        label={t('home.logAgain', { name })}
        color="onPrimaryContainer"
        background="primaryContainer"
        onPress={() => onRepeat(drinkKey)}
      />
    </Card>
  );
}

export function RecentDrinks({
  drinkKeys,
  ...actions
}: Actions & { drinkKeys: DrinkKey[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        {t('home.haveAgain')}
      </Text>
      <HorizontalScroller>
        {drinkKeys.slice(0, CARD_COUNT).map(drinkKey => (
          <RecentDrinkCard key={drinkKey} drinkKey={drinkKey} {...actions} />
        ))}
      </HorizontalScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  card: {
    maxWidth: 290,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.card - 2,
  },
  drink: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flexShrink: 1 },
});

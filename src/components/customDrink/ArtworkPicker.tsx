import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImageKey } from '../../domain/artwork';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { DrinkThumbnail } from '../artwork/DrinkThumbnail';
import { HorizontalScroller } from '../HorizontalScroller';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const IMAGE_KEYS: ImageKey[] = [
  'cup/milk_tea',
  'mug/latte',
  'cup/matcha',
  'glass/lemon',
  'cup/taro',
  'cup/espresso',
  'cup/strawberry',
  'cup/mango',
  'cup/pale_milk_tea',
  'mug/espresso',
  'mug/matcha',
  'mug/black_tea',
  'mug/milk',
  'glass/lime',
  'glass/orange',
  'glass/berry',
];

type Props = { imageKey: ImageKey | null; onChange: (imageKey: ImageKey | null) => void };

/** Pressing the current picture returns to the type's own. */
export const ArtworkPicker = memo(function ArtworkPickerBase({
  imageKey,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('customDrink.artwork')} style={styles.section}>
      <Text variant="section">{t('customDrink.artwork')}</Text>
      <HorizontalScroller>
        {IMAGE_KEYS.map((key, index) => {
          const isSelected = key === imageKey;
          const borderColor = isSelected ? colors.primary : colors.background;
          return (
            <Touchable
              key={key}
              role="radio"
              aria-label={t('customDrink.artworkOption', { position: index + 1 })}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : key)}
              style={[styles.option, { borderColor }]}
            >
              <DrinkThumbnail drink={{ type: 'other', imageKey: key }} size={48} />
            </Touchable>
          );
        })}
      </HorizontalScroller>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  option: { marginHorizontal: -2, borderWidth: 2, borderRadius: RADII.field + 2 },
});

import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_ADD_ON_COUNT } from '../../domain/limits';
import { listOptions } from '../../domain/options';
import type { DrinkType, Language } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../Chip';
import { Text } from '../Text';

/** About two rows of chips. */
const COLLAPSED_COUNTS: Record<Language, number> = { en: 5, zh: 8 };

type Props = { type: DrinkType; selectedIds: string[]; onToggle: (id: string) => void };

export function AddOnChips({ type, selectedIds, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  // A prefilled add-on stays in view after it is unchecked, so that it can be checked again.
  const [prefilledIds] = useState(selectedIds);
  const addOns = listOptions('addon', type);
  const collapsedAddOns = addOns.filter(
    ({ id }, index) =>
      index < COLLAPSED_COUNTS[language] || selectedIds.includes(id) || prefilledIds.includes(id),
  );
  const selectedCount = selectedIds.length;

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          {t('form.addOns')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t('form.addOnCount', { selectedCount, maxCount: MAX_ADD_ON_COUNT })}
        </Text>
      </View>
      <View style={styles.chips}>
        {(isExpanded ? addOns : collapsedAddOns).map(({ id, label }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={label[language]}
              isSelected={isSelected}
              isDisabled={!isSelected && selectedCount >= MAX_ADD_ON_COUNT}
              leadingGlyph={isSelected ? Check : undefined}
              onPress={() => onToggle(id)}
            />
          );
        })}
        {collapsedAddOns.length < addOns.length && (
          <Chip
            label={t(isExpanded ? 'form.fewerAddOns' : 'form.moreAddOns')}
            trailingGlyph={isExpanded ? ChevronUp : ChevronDown}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});

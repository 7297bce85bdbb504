import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATALOG_BRANDS } from '../../domain/catalog';
import { useFormatter } from '../../hooks/useFormatter';
import type { DrinkCategory } from '../../state/drinkSelectors';
import { Chip } from '../Chip';
import { HorizontalScroller } from '../HorizontalScroller';

/** Enough to fill the screen's width. The other chips follow after the first paint. */
const FIRST_RENDER_COUNT = 6;

type Props = {
  category: DrinkCategory;
  hasRecentDrinks: boolean;
  onChange: (category: DrinkCategory) => void;
};

export const CategoryChips = memo(function CategoryChipsBase({
  category,
  hasRecentDrinks,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const chips: { value: DrinkCategory; label: string }[] = [
    ...(hasRecentDrinks ? [{ value: 'recent' as const, label: t('addDrink.recent') }] : []),
    { value: 'popular', label: t('addDrink.popular') },
    { value: 'custom', label: t('addDrink.custom') },
    ...CATALOG_BRANDS.map(brand => ({ value: brand, label: brand.name[language] })),
  ];
  const renderedCount = useDeferredValue(chips.length, FIRST_RENDER_COUNT);
  return (
    <HorizontalScroller>
      {chips.slice(0, renderedCount).map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === category}
          onPress={() => onChange(value)}
        />
      ))}
    </HorizontalScroller>
  );
});

import type { ReactNode } from 'react';

import { suggestBrands } from '../../domain/brandSuggestions';
import { useAppSelector } from '../../hooks/redux';
import { selectCustomDrinks, selectLanguage } from '../../state/selectors';
import { Chip } from '../Chip';
import { HorizontalScroller } from '../HorizontalScroller';

type Props = { brand: string; onSelect: (brand: string) => void };

export function BrandSuggestions({ brand, onSelect }: Props): ReactNode {
  const language = useAppSelector(selectLanguage);
  const customDrinks = useAppSelector(selectCustomDrinks);
  const suggestions = suggestBrands(brand, customDrinks, language);
  return (
    suggestions.length > 0 && (
      <HorizontalScroller>
        {suggestions.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={name === brand}
            onPress={() => onSelect(name)}
          />
        ))}
      </HorizontalScroller>
    )
  );
}

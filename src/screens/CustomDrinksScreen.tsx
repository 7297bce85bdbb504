import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { PrefillRow } from '../components/drinks/PrefillRow';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScreenList } from '../components/layout/ScreenList';
import { ListCell } from '../components/ListCell';
import { createDefaultPrefill } from '../domain/prefill';
import { useAppSelector } from '../hooks/redux';
import type { RootScreenProps } from '../navigation/routes';
import { selectNewestCustomDrinks } from '../state/drinkSelectors';
import { selectCurrency } from '../state/selectors';

export function CustomDrinksScreen({ navigation }: RootScreenProps<'CustomDrinks'>): ReactNode {
  const { t } = useTranslation();
  const drinks = useAppSelector(selectNewestCustomDrinks);
  const currency = useAppSelector(selectCurrency);

  function openEditor(drinkId?: string): void {
    navigation.navigate('Editor', { screen: 'CustomDrink', params: { drinkId } });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('customDrink.listTitle')} />}
      footer={<Button glyph={Plus} label={t('addDrink.create')} onPress={() => openEditor()} />}
    >
      <ScreenList
        data={drinks}
        keyExtractor={drink => drink.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === drinks.length - 1}>
            <PrefillRow
              prefill={createDefaultPrefill(item, currency)}
              rating={null}
              onPress={() => openEditor(item.id)}
            />
          </ListCell>
        )}
        ListEmptyComponent={
          <EmptyState
            imageKey="mug/matcha"
            title={t('customDrink.emptyTitle')}
            body={t('customDrink.emptyBody')}
          />
        }
      />
    </Screen>
  );
}

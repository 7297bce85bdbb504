import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { CategoryChips } from '../components/addDrink/CategoryChips';
import { DrinkResultRow } from '../components/addDrink/DrinkResultRow';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScreenList } from '../components/layout/ScreenList';
import { ListCell } from '../components/ListCell';
import { SearchField } from '../components/SearchField';
import type { DrinkKey } from '../domain/drinkUsage';
import { useAppSelector } from '../hooks/redux';
import { useDrinkSearch } from '../hooks/useDrinkSearch';
import { useFormatter } from '../hooks/useFormatter';
import type { EditorScreenProps } from '../navigation/routes';
import { selectTodayKey } from '../state/selectors';
import { SPACING } from '../theme/tokens';

export function AddDrinkScreen({ navigation, route }: EditorScreenProps<'AddDrink'>): ReactNode {
  const { dateKey } = route.params;
  const { t } = useTranslation();
  const { formatDay, formatDate } = useFormatter();
  const isToday = useAppSelector(selectTodayKey) === dateKey;
  const { query, setQuery, category, setCategory, hasRecentDrinks, isSearching, drinkKeys } =
    useDrinkSearch();
  const subtitle = isToday
    ? `${t('days.today')} · ${formatDate(dateKey, 'monthDay')}`
    : formatDay(dateKey);

  const openNewEntry = useCallback(
    (drinkKey: DrinkKey) => {
      Keyboard.dismiss();
      navigation.navigate('NewEntry', { drinkKey, dateKey });
    },
    [navigation, dateKey],
  );

  function openCustomDrink(): void {
    Keyboard.dismiss();
    navigation.navigate('CustomDrink', { name: query.trim(), dateKey });
  }

  const createButtonProps = { glyph: Plus, label: t('addDrink.create'), onPress: openCustomDrink };

  return (
    <Screen
      header={
        <>
          <ScreenHeader isModalRoot title={t('addDrink.title')} subtitle={subtitle} />
          <SearchField
            shouldAutoFocus
            label={t('addDrink.search')}
            placeholder={t('addDrink.placeholder')}
            query={query}
            onChange={setQuery}
          />
          {!isSearching && (
            <CategoryChips
              category={category}
              hasRecentDrinks={hasRecentDrinks}
              onChange={setCategory}
            />
          )}
        </>
      }
    >
      <ScreenList
        key={drinkKeys.join()}
        data={drinkKeys}
        keyExtractor={drinkKey => drinkKey}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === drinkKeys.length - 1}>
            <DrinkResultRow drinkKey={item} onPress={openNewEntry} />
          </ListCell>
        )}
        ListEmptyComponent={
          <EmptyState
            imageKey="cup/taro"
            title={t(isSearching ? 'addDrink.noMatchTitle' : 'customDrink.emptyTitle')}
            body={t(isSearching ? 'addDrink.noMatchBody' : 'customDrink.emptyBody')}
          >
            <Button {...createButtonProps} />
          </EmptyState>
        }
        footer={
          drinkKeys.length > 0 && (
            <Button {...createButtonProps} isCompact variant="text" style={styles.footerButton} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { marginTop: SPACING.sm },
});

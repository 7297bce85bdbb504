import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { HistoryFilters } from '../components/history/HistoryFilters';
import { HistoryItem } from '../components/history/HistoryItem';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScreenList } from '../components/layout/ScreenList';
import { SearchField } from '../components/SearchField';
import type { HistoryFilter } from '../domain/history';
import { getTotals } from '../domain/log';
import { getPeriod } from '../domain/periods';
import { useAppSelector } from '../hooks/redux';
import { useFormatter } from '../hooks/useFormatter';
import type { RootScreenProps } from '../navigation/routes';
import { selectEntryCount, selectHistory } from '../state/logSelectors';
import { selectTodayKey } from '../state/selectors';

export function HistoryScreen({
  navigation,
  route: { params },
}: RootScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const { formatCups, formatMoney } = useFormatter();
  const [filter, setFilter] = useState<HistoryFilter>(() => ({
    query: '',
    brand: params?.brand,
    period: params && getPeriod(params.unit, params.dateKey),
  }));
  const todayKey = useAppSelector(selectTodayKey);
  const hasEntries = useAppSelector(selectEntryCount) > 0;
  const entries = useAppSelector(state => selectHistory(state, filter));
  const totals = getTotals(entries);

  if (!hasEntries) {
    return (
      <Screen header={<ScreenHeader title={t('history.title')} />}>
        <EmptyState
          imageKey="cup/milk_tea"
          title={t('history.emptyTitle')}
          body={t('history.emptyBody')}
        >
          <Button
            glyph={Plus}
            label={t('addDrink.title')}
            onPress={() =>
              navigation.navigate('Editor', { screen: 'AddDrink', params: { dateKey: todayKey } })
            }
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={t('history.title')}
            subtitle={`${formatCups(totals.cupCount)} · ${formatMoney(totals.spendCents)}`}
          />
          <SearchField
            label={t('history.search')}
            placeholder={t('history.placeholder')}
            query={filter.query}
            onChange={query => setFilter({ ...filter, query })}
          />
          <HistoryFilters
            filter={filter}
            onChange={change => setFilter({ ...filter, ...change })}
          />
        </>
      }
    >
      <ScreenList
        key={JSON.stringify(filter)}
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item, index }) => (
          <HistoryItem
            entry={item}
            isFirstOfDay={entries[index - 1]?.dateKey !== item.dateKey}
            isLastOfDay={entries[index + 1]?.dateKey !== item.dateKey}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            imageKey="glass/lemon"
            title={t('history.noMatchTitle')}
            body={t('history.noMatchBody')}
          >
            <Button
              variant="tonal"
              label={t('history.clearFilters')}
              onPress={() => setFilter({ query: '' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

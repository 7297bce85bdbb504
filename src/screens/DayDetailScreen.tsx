import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { DayTotals } from '../components/dayDetail/DayTotals';
import { SwipeableEntryRow } from '../components/dayDetail/SwipeableEntryRow';
import { DeleteEntryDialog } from '../components/drinks/DeleteEntryDialog';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScreenList } from '../components/layout/ScreenList';
import { ListCell } from '../components/ListCell';
import { Text } from '../components/Text';
import { countDaysBetween } from '../domain/dates';
import { getTotals } from '../domain/log';
import type { Entry } from '../domain/types';
import { useAppDispatch, useAppSelector } from '../hooks/redux';
import { useFormatter } from '../hooks/useFormatter';
import { formatInteger } from '../i18n/numberFormats';
import type { RootScreenProps } from '../navigation/routes';
import { deleteEntry } from '../state/entryThunks';
import { selectDayEntries } from '../state/logSelectors';
import { messageShown } from '../state/noticesSlice';
import { selectTodayKey } from '../state/selectors';

function describeDayOffset(dayOffset: number, t: TFunction): string {
  switch (dayOffset) {
    case -1:
      return t('days.yesterday');
    case 0:
      return t('days.today');
    case 1:
      return t('days.tomorrow');
    default:
      return t(dayOffset < 0 ? 'days.past' : 'days.future', {
        value: formatInteger(Math.abs(dayOffset)),
      });
  }
}

export function DayDetailScreen({ navigation, route }: RootScreenProps<'DayDetail'>): ReactNode {
  const { dateKey } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDay } = useFormatter();
  const todayKey = useAppSelector(selectTodayKey);
  const entries = useAppSelector(state => selectDayEntries(state, dateKey));
  const [entryToDelete, setEntryToDelete] = useState<Entry | null>(null);
  const isFuture = dateKey > todayKey;
  const subtitle = describeDayOffset(countDaysBetween(todayKey, dateKey), t);

  function deleteConfirmedEntry(entry: Entry): void {
    dispatch(deleteEntry(entry)).catch(() => dispatch(messageShown('deleteFailed')));
  }

  return (
    <Screen
      header={<ScreenHeader title={formatDay(dateKey)} subtitle={subtitle} />}
      footer={
        <>
          {isFuture && (
            <Text color="onSurfaceVariant" isCentered>
              {t('day.futureReason')}
            </Text>
          )}
          <Button
            glyph={Plus}
            label={t('day.add')}
            isDisabled={isFuture}
            onPress={() =>
              navigation.navigate('Editor', { screen: 'AddDrink', params: { dateKey } })
            }
          />
        </>
      }
    >
      <ScreenList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === entries.length - 1}>
            <SwipeableEntryRow entry={item} onDelete={setEntryToDelete} />
          </ListCell>
        )}
        ListHeaderComponent={entries.length > 0 ? <DayTotals totals={getTotals(entries)} /> : null}
        ListEmptyComponent={
          <EmptyState
            imageKey="glass/water"
            title={t('day.emptyTitle')}
            body={isFuture ? undefined : t('day.emptyBody')}
          />
        }
      />
      {entryToDelete && (
        <DeleteEntryDialog
          entry={entryToDelete}
          onConfirm={deleteConfirmedEntry}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </Screen>
  );
}

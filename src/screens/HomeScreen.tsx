import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TYPE_DRINKS } from '../components/artwork/TypeIcon';
import { StorageWarning } from '../components/backup/StorageWarning';
import { GoalSheet } from '../components/goals/GoalSheet';
import { HintCard } from '../components/HintCard';
import { Greeting } from '../components/home/Greeting';
import { MonthCalendar } from '../components/home/MonthCalendar';
import { MonthSummary } from '../components/home/MonthSummary';
import { RecentDrinks } from '../components/home/RecentDrinks';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { getMonthKey } from '../domain/dates';
import type { DrinkKey } from '../domain/drinkUsage';
import type { GoalKind } from '../domain/settings';
import type { DateKey } from '../domain/types';
import { useAppSelector } from '../hooks/redux';
import { useRepeatDrink } from '../hooks/useRepeatDrink';
import { selectRecentDrinkKeys } from '../state/drinkSelectors';
import { selectGoalProgress, selectMonthTotals, selectTodayCupCount } from '../state/logSelectors';
import { selectCurrentTime, selectTodayKey, selectUndismissedProblems } from '../state/selectors';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const repeatDrink = useRepeatDrink();
  const currentTime = useAppSelector(selectCurrentTime);
  const todayKey = useAppSelector(selectTodayKey);
  const todayCupCount = useAppSelector(selectTodayCupCount);
  const totals = useAppSelector(state => selectMonthTotals(state, getMonthKey(todayKey)));
  const goals = useAppSelector(selectGoalProgress);
  const recentDrinkKeys = useAppSelector(selectRecentDrinkKeys);
  const problems = useAppSelector(selectUndismissedProblems);
  const [editedGoal, setEditedGoal] = useState<GoalKind | null>(null);

  const openDay = useCallback(
    (dateKey: DateKey) => navigation.navigate('DayDetail', { dateKey }),
    [navigation],
  );

  function openNewEntry(drinkKey: DrinkKey): void {
    navigation.navigate('Editor', { screen: 'NewEntry', params: { drinkKey, dateKey: todayKey } });
  }

  return (
    <Screen>
      <ScreenScrollView>
        <Greeting
          currentTime={currentTime}
          todayCupCount={todayCupCount}
          onOpenHistory={() => navigation.navigate('History')}
        />
        {problems.length > 0 && <StorageWarning problems={problems} screen="home" />}
        <MonthSummary
          todayKey={todayKey}
          totals={totals}
          goals={goals}
          onEditGoal={setEditedGoal}
        />
        <MonthCalendar todayKey={todayKey} onOpenDay={openDay} />
        {recentDrinkKeys.length > 0 ? (
          <RecentDrinks drinkKeys={recentDrinkKeys} onOpen={openNewEntry} onRepeat={repeatDrink} />
        ) : (
          <HintCard
            drink={TYPE_DRINKS.milk_tea}
            title={t('home.firstLogTitle')}
            body={t('home.firstLogBody')}
          />
        )}
      </ScreenScrollView>
      {editedGoal && <GoalSheet kind={editedGoal} onClose={() => setEditedGoal(null)} />}
    </Screen>
  );
}

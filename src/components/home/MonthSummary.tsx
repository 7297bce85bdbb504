import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysInMonth, getDayOfMonth, getMonthKey } from '../../domain/dates';
import type { GoalProgress } from '../../domain/goals';
import type { GoalKind } from '../../domain/settings';
import type { Totals } from '../../domain/totals';
import type { DateKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { describeGoalProgress } from '../../i18n/goalTexts';
import { formatInteger } from '../../i18n/numberFormats';
import { SPACING } from '../../theme/tokens';
import { Card } from '../Card';
import { FigureRow, type Figure } from '../FigureRow';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

type Props = {
  todayKey: DateKey;
  totals: Totals;
  goals: GoalProgress[];
  onEditGoal: (kind: GoalKind) => void;
};

function GoalBar({ goal, todayKey }: { goal: GoalProgress; todayKey: DateKey }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isBudget = goal.kind === 'monthlyBudgetCents';
  const day = getDayOfMonth(todayKey);
  const dayCount = countDaysInMonth(getMonthKey(todayKey));
  const caption = describeGoalProgress(goal, formatter);
  const withinGoalColor = isBudget ? 'primary' : 'success';
  return (
    <View style={styles.goal}>
      <ProgressBar
        fraction={goal.isExceeded ? 1 : goal.total / Math.max(goal.limit, 1)}
        color={goal.isExceeded ? 'error' : withinGoalColor}
        mark={
          isBudget
            ? { fraction: day / dayCount, label: t('goals.pace', { day, dayCount }) }
            : undefined
        }
      />
      <Text variant="caption" color={goal.isExceeded ? 'error' : 'onSurfaceVariant'}>
        {caption}
      </Text>
    </View>
  );
}

/** The figures are the current month's; each bar covers its own goal's period. */
export function MonthSummary({ todayKey, totals, goals, onEditGoal }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();

  function createFigure(kind: GoalKind, label: string, value: string): Figure {
    const goal = goals.find(progress => progress.kind === kind);
    const footer = goal ? (
      <GoalBar goal={goal} todayKey={todayKey} />
    ) : (
      <Text variant="captionStrong" color="primary">
        {t(`goals.${kind}.set`)}
      </Text>
    );
    return { label, value, footer, onPress: () => onEditGoal(kind) };
  }

  const spendLabel = t('home.monthSpend', { month: formatDate(todayKey, 'month') });
  return (
    <Card>
      <FigureRow
        figures={[
          createFigure('monthlyBudgetCents', spendLabel, formatMoney(totals.spendCents)),
          createFigure('weeklyCups', t('metrics.cupCount'), formatInteger(totals.cupCount)),
          createFigure('dailyKcal', t('metrics.kcalFigure'), formatInteger(totals.kcal)),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  goal: { gap: 6, paddingTop: SPACING.xs },
});

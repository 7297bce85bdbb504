import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GOAL_RULES } from '../../domain/goals';
import { GOAL_KINDS, type GoalKind } from '../../domain/settings';
import { useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { selectSettings } from '../../state/selectors';
import { GOAL_GLYPHS } from '../goals/goalGlyphs';
import { GoalSheet } from '../goals/GoalSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function GoalSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatMetric } = useFormatter();
  const settings = useAppSelector(selectSettings);
  const [editedGoal, setEditedGoal] = useState<GoalKind | null>(null);
  return (
    <>
      <ListGroup title={t('settings.goals')}>
        {GOAL_KINDS.map(kind => {
          const limit = settings[kind];
          return (
            <ListRow
              key={kind}
              glyph={GOAL_GLYPHS[kind]}
              label={t(`goals.${kind}.name`)}
              value={
                limit === null ? t('goals.notSet') : formatMetric(GOAL_RULES[kind].metric, limit)
              }
              onPress={() => setEditedGoal(kind)}
            />
          );
        })}
      </ListGroup>
      {editedGoal && <GoalSheet kind={editedGoal} onClose={() => setEditedGoal(null)} />}
    </>
  );
}

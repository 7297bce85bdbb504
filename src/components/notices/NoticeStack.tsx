import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalProgress } from '../../domain/goals';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { describeExceededGoal } from '../../i18n/goalTexts';
import { undoChange } from '../../state/entryThunks';
import { noticeDismissed, type MessageCode, type UndoOffer } from '../../state/noticesSlice';
import { GOAL_GLYPHS } from '../goals/goalGlyphs';
import { Notice } from './Notice';

function MessageNotice({ code }: { code: MessageCode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSuccess = code === 'saved' || code === 'drinkDeleted';
  return (
    <Notice
      tone={isSuccess ? 'neutral' : 'warning'}
      glyph={isSuccess ? CircleCheck : CircleAlert}
      lines={[{ title: t(`messages.${code}`) }]}
      onDismiss={() => dispatch(noticeDismissed('message'))}
    />
  );
}

function GoalNotice({ goals }: { goals: GoalProgress[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const lines = goals.map((goal, index) => {
    const { title, body } = describeExceededGoal(goal, formatter);
    return {
      title: index === 0 ? t('goals.savedAndExceeded', { exceeded: title }) : title,
      // Several goals with their details would cover a small screen.
      body: goals.length === 1 ? body : undefined,
    };
  });
  return (
    <Notice
      tone="warning"
      glyph={goals[0] ? GOAL_GLYPHS[goals[0].kind] : CircleAlert}
      lines={lines}
      onDismiss={() => dispatch(noticeDismissed('goals'))}
    />
  );
}

function UndoNotice({ offer }: { offer: UndoOffer }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatName, formatMoney, formatKcal } = useFormatter();
  const { runTask } = useSingleFlight();
  const { change, entry, hasFailed } = offer;
  const title = t(`undo.${change}`, { name: formatName(entry) });
  const line = hasFailed
    ? { title: t('undo.failed'), body: title }
    : { title, body: `${formatMoney(entry.priceCents)} · ${formatKcal(entry.kcal)}` };
  const changeGlyph = change === 'created' ? CircleCheck : Trash;
  return (
    <Notice
      tone="neutral"
      glyph={hasFailed ? CircleAlert : changeGlyph}
      lines={[line]}
      action={{
        label: t('actions.undo'),
        onPress: () => runTask(() => dispatch(undoChange(offer))),
      }}
      onDismiss={() => dispatch(noticeDismissed('undo'))}
    />
  );
}

/** Rendered inside the focused screen, so that notices appear above native modals too. */
export function NoticeStack(): ReactNode {
  const { message, goals, undo } = useAppSelector(state => state.notices);
  return (
    <>
      {message && <MessageNotice code={message.code} />}
      {goals && <GoalNotice goals={goals} />}
      {undo && <UndoNotice offer={undo} />}
    </>
  );
}

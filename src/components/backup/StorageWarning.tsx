import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFirstDateKey } from '../../domain/dates';
import { groupByKey } from '../../domain/groupByKey';
import { compareText } from '../../domain/text';
import { useAppDispatch } from '../../hooks/redux';
import { useFormatter } from '../../hooks/useFormatter';
import { isUnreadable } from '../../services/store/contents';
import type { StorageProblem } from '../../services/store/types';
import type { AsyncThunk } from '../../state/appStore';
import { messageShown, type MessageCode } from '../../state/noticesSlice';
import {
  dismissProblems,
  hasDamagedText,
  quarantineCorruptValues,
  retryLoading,
  shareRawData,
} from '../../state/storageThunks';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

/** Home lets the user dismiss the warning. The backup screen always shows it, and can repair. */
type Props = { problems: StorageProblem[]; screen: 'home' | 'backup' };

export function StorageWarning({ problems, screen }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatter();
  const sortedProblems = [...problems].sort((left, right) => compareText(left.key, right.key));

  function describeSubject({ subject }: StorageProblem): string {
    return subject.collection === 'entries'
      ? formatDate(getFirstDateKey(subject.monthKey), 'monthYear')
      : t(`recovery.subjects.${subject.collection}`);
  }

  function renderAction(label: string, thunk: AsyncThunk, failureCode: MessageCode): ReactNode {
    return (
      <Button
        isCompact
        variant="surface"
        label={label}
        onPress={() => dispatch(thunk).catch(() => dispatch(messageShown(failureCode)))}
        style={styles.action}
      />
    );
  }

  return (
    <Card role="alert" background="errorContainer" style={styles.card}>
      <Text role="heading" variant="section" color="onErrorContainer">
        {t('recovery.title')}
      </Text>
      {Array.from(
        groupByKey(sortedProblems, problem => problem.kind),
        ([kind, group]) => (
          <Text key={kind} variant="label" color="onErrorContainer">
            {t(`recovery.kinds.${kind}`, {
              subjects: [...new Set(group.map(describeSubject))].join(t('app.listSeparator')),
            })}
          </Text>
        ),
      )}
      <Text color="onErrorContainer">{t('recovery.body')}</Text>
      <View style={styles.actions}>
        {problems.some(isUnreadable) &&
          renderAction(t('actions.retry'), retryLoading(), 'stillUnreadable')}
        {problems.some(hasDamagedText) &&
          renderAction(t('recovery.shareRaw'), shareRawData(), 'shareFailed')}
        {screen === 'home' && renderAction(t('actions.dismiss'), dismissProblems(), 'saveFailed')}
        {screen === 'backup' &&
          problems.some(problem => problem.kind === 'corrupt') &&
          renderAction(t('recovery.setAside'), quarantineCorruptValues(), 'saveFailed')}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});

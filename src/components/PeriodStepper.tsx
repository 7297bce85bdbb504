import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { ShrinkingText } from './ShrinkingText';

type Props = {
  unit: 'week' | 'month' | 'year';
  label: string;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
  /** Offered while a past period is shown. */
  onCurrent?: () => void;
};

export function PeriodStepper({
  unit,
  label,
  hasNext,
  onPrevious,
  onNext,
  onCurrent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? label : undefined);

  function stepPeriod(onStep: () => void): void {
    setHasStepped(true);
    onStep();
  }

  return (
    <View style={styles.row}>
      <IconButton
        glyph={ChevronLeft}
        label={t(`stats.previous.${unit}`)}
        onPress={() => stepPeriod(onPrevious)}
      />
      <ShrinkingText
        variant="section"
        smallerVariant="chip"
        isCentered
        style={[styles.label, hasNext && onCurrent && styles.labelBesideButton]}
      >
        {label}
      </ShrinkingText>
      {hasNext && onCurrent && (
        <IconButton
          glyph={CalendarCheck}
          label={t('calendar.backToToday')}
          color="primary"
          background={null}
          onPress={() => stepPeriod(onCurrent)}
        />
      )}
      <IconButton
        glyph={ChevronRight}
        label={t(`stats.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => stepPeriod(onNext)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -2 },
  label: { flex: 1 },
  // Balances the extra button, so that the label stays centered.
  labelBesideButton: { marginLeft: MIN_TARGET_SIZE },
});

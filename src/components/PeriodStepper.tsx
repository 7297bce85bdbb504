import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  unit: 'week' | 'month' | 'year';
  label: string;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
};

export function PeriodStepper({ unit, label, hasNext, onPrevious, onNext }: Props): ReactNode {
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
      <Text variant="section" isCentered style={styles.label}>
        {label}
      </Text>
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
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.row}>
      <IconButton glyph={ChevronLeft} label={t(`stats.previous.${unit}`)} onPress={onPrevious} />
      <Text aria-live="polite" variant="section" isCentered style={styles.label}>
        {label}
      </Text>
      <IconButton
        glyph={ChevronRight}
        label={t(`stats.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -2 },
  label: { flex: 1 },
});

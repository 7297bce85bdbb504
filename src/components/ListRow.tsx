import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  glyph?: LucideIcon;
  value?: string;
  /** The label and the value by default. */
  accessibleName?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  label,
  onPress,
  glyph,
  value,
  accessibleName = value === undefined ? label : `${label}, ${value}`,
  trailing = <Icon glyph={ChevronRight} color="onSurfaceVariant" size={18} />,
  role = 'button',
  isChecked,
  isDisabled = false,
}: Props): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {glyph && <Icon glyph={glyph} color="primary" />}
      <View style={styles.texts}>
        <Text variant="section" style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <Text color="onSurfaceVariant" style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});

import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Choice } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type FieldValueProps = { label: string; valueLabel: string | undefined; isActive: boolean };

function FieldValue({ label, valueLabel, isActive }: FieldValueProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = isActive ? colors.primary : colors.outlineVariant;
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
      <View style={styles.texts}>
        <Text aria-hidden variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        <Text variant="section">{valueLabel}</Text>
      </View>
      <Icon glyph={ChevronDown} color="onSurfaceVariant" size={18} />
    </View>
  );
}

/** The platform's picker: a dropdown behind the field on Android, a wheel in a sheet on iOS. */
export function SelectField<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = choices.find(choice => choice.value === value)?.label;
  const fieldValue = <FieldValue label={label} valueLabel={valueLabel} isActive={isOpen} />;
  const items = choices.map(choice => (
    <Picker.Item
      key={choice.value}
      value={choice.value}
      label={choice.label}
      color={colors.onSurface}
    />
  ));

  if (Platform.OS === 'ios') {
    const openSheet = (): void => {
      Keyboard.dismiss();
      setIsOpen(true);
    };
    return (
      <View style={styles.field}>
        <Touchable aria-label={label} accessibilityValue={{ text: valueLabel }} onPress={openSheet}>
          {fieldValue}
        </Touchable>
        {isOpen && (
          <BottomSheet title={label} onClose={() => setIsOpen(false)}>
            <Picker accessibilityLabel={label} selectedValue={value} onValueChange={onChange}>
              {items}
            </Picker>
            <Button label={t('actions.done')} onPress={() => setIsOpen(false)} />
          </BottomSheet>
        )}
      </View>
    );
  }
  return (
    <View style={styles.field}>
      <Picker
        // A mounted dropdown keeps the popup background of the scheme it was created in.
        key={colorScheme}
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={onChange}
        onFocus={() => setIsOpen(true)}
        onBlur={() => setIsOpen(false)}
        style={styles.dropdown}
      >
        {items}
      </Picker>
      <View style={styles.dropdownCover}>{fieldValue}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two fields share a row, until large text needs more than half of it.
  field: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
  frame: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  texts: { flexShrink: 1 },
  // Covered rather than transparent, because TalkBack skips a view whose opacity is 0.
  dropdown: { position: 'absolute', left: '3%', top: '9%', width: '94%', height: '82%' },
  dropdownCover: { flexGrow: 1, pointerEvents: 'none' },
});

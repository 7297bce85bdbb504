import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { INPUT_FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  shouldAutoFocus?: boolean;
};

export function SearchField({
  label,
  placeholder,
  query,
  onChange,
  shouldAutoFocus = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceContainerHigh }]}>
      <Icon glyph={Search} color="onSurfaceVariant" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        value={query}
        onChangeText={onChange}
        autoFocus={shouldAutoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, INPUT_FONTS.bodyLarge, { color: colors.onSurface }]}
      />
      {query !== '' && (
        <IconButton
          glyph={X}
          label={t('actions.clearSearch')}
          color="onSurfaceVariant"
          background={null}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.xs,
    borderRadius: RADII.full,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

type Props = { label: string; glyph: LucideIcon; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch. */
export function SwitchRow({ label, glyph, isOn, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHigh, borderColor: colors.outline };
  const thumbColor = isOn ? colors.onPrimary : colors.outline;
  return (
    <ListRow
      role="switch"
      label={label}
      glyph={glyph}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, trackColors]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: thumbColor, transform: [{ translateX }] }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderWidth: 1, borderRadius: RADII.full },
  thumb: { width: 20, height: 20, borderRadius: RADII.full },
});

import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { TRANSITION_MS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Follows `targetValue` with a short transition, or at once under Reduce Motion. */
export function useAnimatedNumber(targetValue: number, initialValue = targetValue): Animated.Value {
  const { shouldReduceMotion } = useTheme();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const previousTarget = useRef(initialValue);

  useEffect(() => {
    if (previousTarget.current === targetValue) {
      return;
    }
    previousTarget.current = targetValue;
    Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: shouldReduceMotion ? 0 : TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      // Some callers animate a width or a color.
      useNativeDriver: false,
    }).start();
  }, [animatedValue, shouldReduceMotion, targetValue]);

  return animatedValue;
}

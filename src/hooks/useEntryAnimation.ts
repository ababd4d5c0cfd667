import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const ENTRY_DURATION_MS = 200;

/** Returns a value that animates from `fromValue` to `toValue` when the component mounts. */
export function useEntryAnimation(fromValue: number, toValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(fromValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue]);

  return value;
}

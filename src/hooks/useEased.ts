import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { MOTION_MS } from '../theme/scales';
import { useReducedMotion } from './useReducedMotion';

/** A value for transforms and opacity that glides to `target`, or jumps there under reduced motion. */
export function useEased(
  target: number,
  { from = target, duration = MOTION_MS } = {},
): Animated.Value {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(reduced ? target : from));
  useEffect(() => {
    const glide = Animated.timing(value, {
      toValue: target,
      duration: reduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    glide.start();
    return () => glide.stop();
  }, [value, target, duration, reduced]);
  return value;
}

import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useEased } from '../hooks/useEased';
import { centered } from '../theme/scales';
import { useAppTheme } from '../theme/useAppTheme';

const BURST_MS = 1800;
const TONES = ['emerald', 'amber', 'indigo', 'cyan', 'red'] as const;
const REACHES = [60, 80, 100, 120, 140, 160];
// Turning by the golden angle scatters the pieces evenly without a pattern showing.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECES = REACHES.flatMap(reach =>
  TONES.map(tone => ({ tone, reach })),
).map(({ tone, reach }, index) => ({
  tone,
  x: Math.cos(index * GOLDEN_ANGLE) * reach,
  y: Math.sin(index * GOLDEN_ANGLE) * reach,
}));

/** One burst of confetti over its parent when it appears, and nothing under reduced motion. */
export function Celebration() {
  const { tones } = useAppTheme();
  const progress = useEased(1, { from: 0, duration: BURST_MS });
  const [over, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), BURST_MS);
    return () => clearTimeout(timer);
  }, []);
  if (over) {
    return null;
  }
  const through = (outputRange: number[] | string[]) =>
    progress.interpolate({ inputRange: [0, 0.85, 1], outputRange });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECES.map(({ tone, x, y }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              backgroundColor: tones[tone].accent,
              opacity: through([1, 1, 0]),
              transform: [
                { translateX: through([0, x, x * 1.1]) },
                { translateY: through([0, y, y + 48]) },
                { rotate: through(['0deg', `${x * 3}deg`, `${x * 5}deg`]) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...centered, zIndex: 1, pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 13, borderRadius: 3 },
});

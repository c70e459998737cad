import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../platform';

/** A plain view does the layout and the corners, so that they match every other card's. */
export function Gradient({ colors, style, children }: GradientProps) {
  return (
    <View style={[style, styles.clip, { backgroundColor: colors[0] }]}>
      <LinearGradient
        colors={[...colors]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });

import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { circle } from '../../theme/scales';

export function Backdrop() {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <View style={[styles.bubble, styles.high]} />
      <View style={[styles.bubble, styles.low]} />
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  clip: { overflow: 'hidden' },
  bubble: { ...circle(420), position: 'absolute', opacity: 0.7 },
  high: { top: -260, right: -220, backgroundColor: tones.primary.tint },
  low: { bottom: -220, left: -240, backgroundColor: tones.emerald.tint },
}));

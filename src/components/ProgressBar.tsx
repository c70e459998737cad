import { Animated, View } from 'react-native';
import { useEased } from '../hooks/useEased';
import { makeStyles } from '../theme/makeStyles';
import { radius } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';

interface Props {
  value: number;
  max: number;
  /** For screen readers; it isn't shown. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, max, label, tone = 'emerald' }: Props) {
  const styles = useStyles();
  const backgroundColor = useAppTheme().tones[tone].accent;
  const share = max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;
  const scaleX = useEased(share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor, transform: [{ scaleX }] }]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.round,
    // Translucent, so that it shows on a tinted card too.
    backgroundColor: colors.surfaceDisabled,
  },
  fill: { flex: 1, transformOrigin: 'left' },
}));

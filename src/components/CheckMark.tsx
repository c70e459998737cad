import { Animated, View } from 'react-native';
import { useEased } from '../hooks/useEased';
import { makeStyles } from '../theme/makeStyles';
import { circle, radius } from '../theme/scales';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon } from './Icon';

interface Props {
  checked: boolean;
  size?: number;
  shape?: 'circle' | 'square';
}

/** Only the picture of a tick. RoundCheck and CheckRow are the controls. */
export function CheckMark({ checked, size = 26, shape = 'circle' }: Props) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const opacity = useEased(checked ? 1 : 0);
  const scale = opacity.interpolate({
    inputRange: [0, 0.8, 1],
    outputRange: [0.4, 1.15, 1],
  });
  const outline = [circle(size), shape === 'square' && styles.square];
  return (
    <View>
      <View style={[outline, styles.ring, checked && styles.ringChecked]} />
      <Animated.View
        style={[outline, styles.fill, { opacity, transform: [{ scale }] }]}
      >
        <Icon
          name="check-bold"
          size={size * 0.62}
          color={tones.emerald.onFill}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  square: { borderRadius: radius.sm },
  ring: { borderWidth: 2, borderColor: colors.outline },
  ringChecked: { borderColor: tones.emerald.fill },
  fill: { position: 'absolute', backgroundColor: tones.emerald.fill },
}));

import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { centered, radius } from '../theme/scales';
import { Text } from './Text';

const MOST_SHOWN = 99;

/** Sits on an icon's top right. The control around it says the count in its own label. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.anchor}>
      <View style={styles.badge}>
        <Text variant="tag" maxFontSizeMultiplier={1.2} style={styles.count}>
          {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  anchor: {
    position: 'absolute',
    top: -6,
    left: 17,
    width: 44,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  badge: {
    ...centered,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: tones.red.fill,
  },
  count: { color: tones.red.onFill, fontSize: 11 },
}));

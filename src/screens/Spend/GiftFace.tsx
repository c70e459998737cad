import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { personTone } from '../../components/Avatar';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { brand } from '../../theme/brand';
import { circle, radius, space } from '../../theme/scales';
import { useAppTheme } from '../../theme/useAppTheme';

interface Props {
  name: string;
  /** Shown large, for a card that has been bought. */
  amount?: string;
  caption: string;
  icon?: IconName;
  accessibilityLabel?: string;
  onPress(): void;
}

const LEAST_WIDTH = 160;

/** How many faces fit side by side, at this width and text size. */
export function useFaceColumns() {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.min(3, Math.floor(width / fontScale / LEAST_WIDTH)));
}

/** A brand keeps its colour from the catalog to the Wallet. */
export function GiftFace({
  name,
  amount,
  caption,
  icon = 'gift',
  accessibilityLabel,
  onPress,
}: Props) {
  const { fill, onFill: color } = useAppTheme().tones[personTone(name)];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.face, { backgroundColor: fill }]}
    >
      <View style={styles.emblem}>
        <Icon name={icon} size={36} color={color} />
      </View>
      {amount ? (
        <Text variant="hero" style={{ color }}>
          {amount}
        </Text>
      ) : (
        <View style={styles.emblemRoom} />
      )}
      <View>
        <Text variant="strong" style={{ color }}>
          {name}
        </Text>
        <Text variant="caption" style={{ color }}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    gap: space.md,
    justifyContent: 'space-between',
    padding: space.md,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  emblem: {
    ...circle(84),
    position: 'absolute',
    top: -12,
    right: -8,
    backgroundColor: brand.sheen,
  },
  emblemRoom: { height: 48 },
});

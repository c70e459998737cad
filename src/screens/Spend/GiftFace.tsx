import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlatform } from '../../hooks/usePlatform';
import { brand } from '../../theme/brand';
import { giftGradient } from '../../theme/giftFaces';
import { circle, radius, space } from '../../theme/scales';

interface Props {
  name: string;
  /** Shown large, for a card that has been bought. */
  amount?: string;
  caption: string;
  icon?: IconName;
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
  onPress,
}: Props) {
  const { Gradient } = usePlatform();
  return (
    <Touchable onPress={onPress} style={styles.frame}>
      <Gradient colors={giftGradient(name)} style={styles.face}>
        <View style={styles.emblem}>
          <Icon name={icon} size={36} color={brand.onDeep} />
        </View>
        {amount ? (
          <Text variant="hero" style={styles.text}>
            {amount}
          </Text>
        ) : (
          <View style={styles.emblemRoom} />
        )}
        <View>
          <Text variant="strong" style={styles.text}>
            {name}
          </Text>
          <Text variant="caption" style={styles.text}>
            {caption}
          </Text>
        </View>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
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
  text: { color: brand.onDeep },
  emblemRoom: { height: 48 },
});

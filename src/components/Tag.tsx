import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status in a word or two. */
export function Tag({ label, tone = 'neutral', icon }: Props) {
  const backgroundColor = useAppTheme().tones[tone].tint;
  return (
    <View style={styles.frame}>
      <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame takes a column's stretch, so the tag keeps the width of its words.
  frame: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
});

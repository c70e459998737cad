import { StyleSheet, View } from 'react-native';
import { space } from '../theme/scales';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  /** A row that can be pressed must hold no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
}

/** A row of a settings list or a feed. It usually sits in `<Card variant="list">`. */
export function ListRow({ onPress, accessibilityLabel, ...content }: Props) {
  if (!onPress) {
    return (
      <View role="group" aria-label={accessibilityLabel}>
        <RowContent {...content} />
      </View>
    );
  }
  const chevron = (
    <View style={styles.chevron}>
      <Icon name="chevron-right" />
    </View>
  );
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <RowContent {...content} end={chevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ chevron: { marginHorizontal: -space.sm } });

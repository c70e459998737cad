import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AREA_KINDS,
  formatMoney,
  type AreaKind,
  type ByArea,
} from '../../domain/money';
import { space, typeScale } from '../theme/scales';
import { AreaTile } from './AreaTile';

interface Props {
  balances: ByArea<number>;
  /** Areas whose balance the server hasn't confirmed yet. */
  pending?: readonly AreaKind[];
}

const CHARACTER_WIDTH = typeScale.title.fontSize * 0.55;

/** Side by side, or stacked when an amount would not fit a third of the width. */
export function AreaTiles({ balances, pending }: Props) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * space.lg);
  const longest = Math.max(
    ...AREA_KINDS.map(area => formatMoney(balances[area]).length),
  );
  const room = (width - 2 * space.sm) / AREA_KINDS.length - 2 * space.md;
  const stacked = longest * CHARACTER_WIDTH * window.fontScale > room;
  return (
    <View
      // A screen that is covered may be measured as having no width.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      style={[styles.tiles, !stacked && styles.sideBySide]}
    >
      {AREA_KINDS.map(area => (
        <AreaTile
          key={area}
          area={area}
          cents={balances[area]}
          pending={pending?.includes(area)}
          wide={stacked}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
});

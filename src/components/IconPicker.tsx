import { useState } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { centered, radius, space, TOUCH_TARGET } from '../theme/scales';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props<Name extends IconName> {
  /** For screen readers, like each option's label. */
  label: string;
  options: readonly { value: Name; label: string }[];
  value: string;
  onChange(value: Name): void;
}

/** As many tiles as fit share the width, so the grid ends where the fields do. */
function tileWidth(rowWidth: number) {
  const room = rowWidth + space.sm;
  const across = Math.max(1, Math.floor(room / (TOUCH_TARGET + space.sm)));
  return Math.floor(room / across) - space.sm;
}

export function IconPicker<Name extends IconName>({
  label,
  options,
  value,
  onChange,
}: Props<Name>) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const [rowWidth, setRowWidth] = useState(0);
  const width = tileWidth(rowWidth);
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="sm"
      wrap
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tile, { width }, chosen && styles.chosen]}
          >
            <Icon
              name={option.value}
              color={chosen ? tones.emerald.onFill : undefined}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  tile: {
    ...centered,
    borderRadius: radius.md,
    backgroundColor: tones.neutral.tint,
  },
  chosen: { backgroundColor: tones.emerald.fill },
}));

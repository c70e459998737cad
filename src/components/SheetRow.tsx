import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/tones';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
  onPress(): void;
  /** Disables the row, and takes the description's place. */
  disabledReason?: string;
}

export function SheetRow({
  icon,
  label,
  description,
  tone,
  onPress,
  disabledReason,
}: Props) {
  const disabled = Boolean(disabledReason);
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={disabled && styles.disabled}
    >
      <RowContent
        dense
        title={label}
        description={disabledReason ?? description}
        leading={
          <IconBadge
            icon={icon}
            tone={disabled ? 'neutral' : tone}
            shape="tile"
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.8 } });

import { centered } from '../theme/scales';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onPress(): void;
  disabled?: boolean;
}

/** A chore's tick, sized for a small child's aim. */
export function RoundCheck({ label, checked, onPress, disabled }: Props) {
  const opacity = disabled && !checked ? 0.4 : 1;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[centered, { opacity }]}
    >
      <CheckMark checked={checked} size={38} />
    </Touchable>
  );
}

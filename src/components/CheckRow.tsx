import { StyleSheet } from 'react-native';
import { CheckMark } from './CheckMark';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  checked: boolean;
  onChange(checked: boolean): void;
  /** `radio` is one choice of several, inside a view whose role is `radiogroup`. */
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

export function CheckRow({
  checked,
  onChange,
  role = 'checkbox',
  disabled,
  ...content
}: Props) {
  const radio = role === 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(radio || !checked)}
      style={disabled && styles.disabled}
    >
      <RowContent
        {...content}
        end={
          <CheckMark checked={checked} shape={radio ? 'circle' : 'square'} />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });

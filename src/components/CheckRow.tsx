import { CheckMark } from './CheckMark';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  checked: boolean;
  onChange(checked: boolean): void;
  /** `radio` is one choice of several, inside a view whose role is `radiogroup`. */
  role?: 'checkbox' | 'radio';
}

export function CheckRow({
  checked,
  onChange,
  role = 'checkbox',
  ...content
}: Props) {
  const radio = role === 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onChange(radio || !checked)}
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

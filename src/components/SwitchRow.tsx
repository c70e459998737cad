import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAppTheme } from '../theme/useAppTheme';
import { Row } from './Row';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

export interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...content
}: SwitchRowProps) {
  const { tones } = useAppTheme();
  return (
    <Row>
      {/* The words widen the target for a finger. Screen readers and keyboards use the switch. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        style={styles.words}
      >
        <RowContent {...content} />
      </Touchable>
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={tones.emerald.accent}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });

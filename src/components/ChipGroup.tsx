import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/scales';
import { Chip, type ChipProps } from './Chip';
import { Row } from './Row';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue>
  extends Pick<
    ChipProps,
    'label' | 'icon' | 'disabled' | 'accessibilityLabel'
  > {
  value: Value;
}

type Props<Value extends OptionValue> = {
  /** For screen readers; it isn't shown. */
  label: string;
  options: readonly Option<Value>[];
  /** One line that scrolls sideways, as filters do. By default chips wrap. */
  scroll?: boolean;
} & (
  | { multiple?: false; value: Value | undefined; onChange(value: Value): void }
  | { multiple: true; value: readonly Value[]; onChange(value: Value[]): void }
);

export function ChipGroup<Value extends OptionValue>(props: Props<Value>) {
  const { label, options, scroll, multiple } = props;
  const isChosen = (value: Value) =>
    props.multiple ? props.value.includes(value) : props.value === value;
  const choose = (pressed: Value) => {
    if (props.multiple) {
      const values = options.map(option => option.value);
      props.onChange(
        values.filter(value => isChosen(value) !== (value === pressed)),
      );
    } else {
      props.onChange(pressed);
    }
  };
  const chips = (
    <Row
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      gap="sm"
      wrap={!scroll}
    >
      {options.map(({ value, ...chip }) => (
        <Chip
          key={String(value)}
          {...chip}
          role={multiple ? 'checkbox' : 'radio'}
          selected={isChosen(value)}
          onPress={() => choose(value)}
        />
      ))}
    </Row>
  );
  return scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.gutters}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  // Chips slide out to the screen's edges.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  gutters: { paddingHorizontal: space.lg },
});

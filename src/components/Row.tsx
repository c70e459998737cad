import { StyleSheet, type FlexStyle } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface Props extends StackProps {
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  align = 'center',
  justify,
  wrap,
  style,
  ...rest
}: Props) {
  return (
    <Stack
      {...rest}
      align={align}
      style={[
        styles.row,
        wrap && styles.wrap,
        { justifyContent: justify },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

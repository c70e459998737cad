import {
  StyleSheet,
  View,
  type FlexAlignType,
  type ViewProps,
} from 'react-native';
import { space, type Space } from '../theme/scales';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });

import type { ReactNode, Ref } from 'react';
import { View, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { makeStyles } from '../theme/makeStyles';
import { centered, radius, space, TOUCH_TARGET } from '../theme/scales';
import { Icon, type IconName } from './Icon';

export interface InputProps
  extends Omit<
    TextInputProps,
    'label' | 'mode' | 'left' | 'right' | 'ref' | 'theme'
  > {
  /** For screen readers; a Field shows it. */
  label: string;
  icon?: IconName;
  /** An IconButton or a unit, inside the right edge. */
  trailing?: ReactNode;
  ref?: Ref<NativeInput>;
}

const HEIGHT = 56;
/** Room for two lines, with the first level with the icon. */
const MULTILINE = { minHeight: 84, paddingTop: 18, paddingBottom: 18 };

export function Input({ label, icon, trailing, style, ...input }: InputProps) {
  const styles = useStyles();
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={input.error}
        outlineStyle={styles.outline}
        contentStyle={[
          {
            paddingLeft: icon ? TOUCH_TARGET : space.lg,
            paddingRight: trailing ? TOUCH_TARGET : space.lg,
          },
          input.multiline && MULTILINE,
        ]}
        style={[styles.input, style]}
        {...input}
      />
      {/* Paper's own leading icon is a button, on which a screen reader would stop. */}
      {icon && (
        <View style={[styles.slot, styles.icon]}>
          <Icon name={icon} size={22} tone={input.error ? 'red' : 'neutral'} />
        </View>
      )}
      {trailing ? (
        <View style={[styles.slot, styles.trailing]}>{trailing}</View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: { backgroundColor: colors.card },
  outline: { borderRadius: radius.md },
  slot: {
    ...centered,
    position: 'absolute',
    width: TOUCH_TARGET,
    height: HEIGHT,
  },
  icon: { left: 2, pointerEvents: 'none' },
  trailing: { right: 2 },
}));

import type { CSSProperties } from 'react';
import type { DateInputProps } from '../../src/services/platform';
import { radius, space, typeScale } from '../../src/theme/scales';
import { useAppTheme } from '../../src/theme/useAppTheme';

export function DateInput({ mode, label, onChange, ...rest }: DateInputProps) {
  const { colors, fonts, dark } = useAppTheme();
  const style: CSSProperties = {
    minHeight: 54,
    paddingInline: space.lg,
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.md,
    background: colors.card,
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily: fonts.bodyLarge.fontFamily,
    fontSize: typeScale.body.fontSize,
  };
  return (
    <input
      {...rest}
      type={mode}
      aria-label={label}
      style={style}
      onChange={event => onChange(event.target.value)}
    />
  );
}

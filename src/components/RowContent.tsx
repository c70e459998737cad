import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { useLargeText } from '../theme/useLargeText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface RowContentProps extends PropsWithChildren {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an Avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The inside of every kind of row. Children go under the description, and `end` after all else. */
export function RowContent({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  end,
  dense,
  children,
}: RowContentProps & { end?: ReactNode; dense?: boolean }) {
  const crowded = useLargeText();
  return (
    <Row style={[styles.row, !dense && styles.padded]}>
      {leading ??
        (icon && !crowded && <IconBadge icon={icon} tone={tone} size={48} />)}
      <Stack grow gap="xxs">
        <Text variant="strong">{title}</Text>
        {description ? (
          <Text variant="caption" muted>
            {description}
          </Text>
        ) : null}
        {children}
        {crowded && trailing ? <Row wrap>{trailing}</Row> : null}
      </Stack>
      {!crowded && trailing}
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  padded: { paddingVertical: space.md },
});

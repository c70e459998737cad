import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { space } from '../theme/scales';
import type { Tone } from '../theme/tones';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** The button that fills the emptiness. */
  action?: ButtonProps;
  /** It takes the place of what the person was doing, so a screen reader says the title. */
  announced?: boolean;
}>;

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  announced,
  children,
}: Props) {
  useAnnouncement(announced ? title : undefined);
  return (
    <Stack gap="lg" align="center" style={styles.empty}>
      <IconBadge icon={icon} tone={tone} size={120} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        {hint ? (
          <Text muted align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { width: '100%', maxWidth: 340 },
});

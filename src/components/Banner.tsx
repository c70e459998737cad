import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, space } from '../theme/scales';
import { useAppTheme } from '../theme/useAppTheme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const LOOKS = {
  info: { tone: 'indigo', icon: 'information' },
  warn: { tone: 'amber', icon: 'alert' },
  error: { tone: 'red', icon: 'alert-circle' },
  success: { tone: 'emerald', icon: 'check-circle' },
} as const;

interface Props {
  variant?: keyof typeof LOOKS;
  title?: string;
  text: string;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?(): void;
  /** A slim band with square corners, for directly under the header. */
  strip?: boolean;
}

export function Banner({
  variant = 'info',
  title,
  text,
  icon,
  action,
  onDismiss,
  strip,
}: Props) {
  const { t } = useTranslation();
  const { tone, icon: usualIcon } = LOOKS[variant];
  const backgroundColor = useAppTheme().tones[tone].tint;
  const urgent = variant === 'error';
  useAnnouncement(urgent ? text : undefined);
  return (
    <Row
      role={urgent ? 'alert' : 'status'}
      align="flex-start"
      style={[strip ? styles.strip : styles.banner, { backgroundColor }]}
    >
      <Icon name={icon ?? usualIcon} size={20} tone={tone} />
      <Stack grow gap="xxs">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{text}</Text>
        {action && (
          <View style={styles.action}>
            <Button compact tone={tone} {...action} />
          </View>
        )}
      </Stack>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'stretch', padding: space.lg, borderRadius: radius.lg },
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  action: { alignItems: 'flex-start', marginTop: space.sm },
  dismiss: { margin: -14, marginLeft: -space.sm },
});

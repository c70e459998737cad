import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

export function FieldError({ text }: { text: string | undefined }) {
  useAnnouncement(text);
  return text ? (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={18} tone="red" />
      <Text role="alert" variant="caption" tone="red">
        {text}
      </Text>
    </Row>
  ) : null;
}

import { useNavigation } from '@react-navigation/native';
import type { Child } from '../../../domain/records/family';
import { Avatar, personTone } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

export function ChildCard({ child }: { child: Child }) {
  const navigation = useNavigation();
  return (
    <Card
      variant="edged"
      tone={personTone(child.id)}
      onPress={() => navigation.navigate('ChildDetail', { childId: child.id })}
    >
      <Row>
        <Avatar id={child.id} name={child.displayName} size={60} />
        <Stack grow gap="xs">
          <Text variant="title">{child.displayName}</Text>
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

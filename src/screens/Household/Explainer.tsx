import type { PropsWithChildren } from 'react';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/tones';

type Props = PropsWithChildren<{
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}>;

/** A card that explains one thing. Its children are what can be done about it. */
export function Explainer({ icon, tone, title, text, children }: Props) {
  return (
    <Card accessibilityLabel={title}>
      <Row>
        <IconBadge icon={icon} tone={tone} />
        <Text variant="strong">{title}</Text>
      </Row>
      <Text variant="small" muted>
        {text}
      </Text>
      {children}
    </Card>
  );
}

import type { Tone } from '../theme/tones';
import { useLargeText } from '../theme/useLargeText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';

export interface IntroProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** Opens a form by saying what it is for. It is low, to leave room for the keyboard. */
export function Intro({ icon, text, tone }: IntroProps) {
  return (
    <Row gap="lg">
      {!useLargeText() && <IconBadge icon={icon} tone={tone} size={60} />}
      <Text muted>{text}</Text>
    </Row>
  );
}

import type { Tone } from '../theme/tones';
import { useLargeText } from '../theme/useLargeText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): void;
}

/** An action beside a screen's title. In large text its icon stands alone, so the title stays whole. */
export function HeaderButton({ tone = 'primary', ...action }: Props) {
  return useLargeText() ? (
    <IconButton tone={tone} {...action} />
  ) : (
    <Button compact variant="quiet" tone={tone} {...action} />
  );
}

import { View } from 'react-native';
import type { ChoreInstance } from '../../../domain/records/chores';
import { Icon } from '../../components/Icon';
import { circle } from '../../theme/scales';
import { useAppTheme } from '../../theme/useAppTheme';

export const STATUS_LOOKS = {
  approved: { tone: 'emerald', icon: 'check-bold' },
  submitted: { tone: 'amber', icon: 'timer-sand' },
  rejected: { tone: 'red', icon: 'close-thick' },
  missed: { tone: 'neutral', icon: 'minus' },
  open: { tone: 'neutral', icon: undefined },
} as const;

interface Props {
  status: ChoreInstance['status'];
  size?: number;
}

/** A chore's state as a picture. Each has its own shape as well as its own colour. */
export function StatusMark({ status, size = 32 }: Props) {
  const { tone, icon } = STATUS_LOOKS[status];
  const { accent, fill, onFill, tint, ink } = useAppTheme().tones[tone];
  const [backgroundColor, color] =
    status === 'approved' ? [fill, onFill] : [tint, ink];
  const ring = { borderWidth: 1.5, borderColor: accent };
  return (
    <View style={[circle(size), icon ? { backgroundColor } : ring]}>
      {icon && <Icon name={icon} size={size * 0.6} color={color} />}
    </View>
  );
}

import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ByArea } from '../../domain/money';
import type { Tone } from './tones';

interface AreaLook {
  gradient: readonly [string, string];
  icon: MaterialDesignIconsIconName;
  tone: Tone;
}

/** Each area keeps one colour and one icon everywhere, so a child who can't read yet knows it. */
export const areaLooks: ByArea<AreaLook> = {
  save: {
    gradient: ['#047857', '#065F46'],
    icon: 'piggy-bank',
    tone: 'emerald',
  },
  share: {
    gradient: ['#B45309', '#92400E'],
    icon: 'hand-heart',
    tone: 'amber',
  },
  spend: { gradient: ['#4F46E5', '#6750A4'], icon: 'shopping', tone: 'indigo' },
};

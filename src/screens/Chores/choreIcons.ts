import { storedIcon, type IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tones';

/** Each picture keeps one colour, which helps a child who goes by pictures tell them apart. */
const TONES = {
  broom: 'amber',
  bed: 'indigo',
  'teddy-bear': 'amber',
  toothbrush: 'cyan',
  'tshirt-crew': 'primary',
  'shoe-sneaker': 'indigo',
  'bag-personal': 'primary',
  'book-open-page-variant': 'indigo',
  pencil: 'amber',
  music: 'primary',
  paw: 'amber',
  'dog-side': 'amber',
  'silverware-fork-knife': 'primary',
  'food-apple': 'emerald',
  'pot-steam': 'amber',
  dishwasher: 'cyan',
  fridge: 'cyan',
  cart: 'indigo',
  basket: 'amber',
  'washing-machine': 'indigo',
  'spray-bottle': 'cyan',
  vacuum: 'primary',
  shower: 'cyan',
  'trash-can': 'indigo',
  recycle: 'emerald',
  mailbox: 'primary',
  'watering-can': 'emerald',
  leaf: 'emerald',
  mower: 'emerald',
  'car-wash': 'cyan',
} satisfies { [Name in IconName]?: Tone };

export type ChoreIcon = keyof typeof TONES;
export const CHORE_ICONS = Object.keys(TONES) as ChoreIcon[];

/** Props for a row or a badge. */
export const pictureOf = ({ icon }: { icon: string }) => ({
  icon: storedIcon(icon),
  tone: (TONES as Record<string, Tone>)[icon],
});

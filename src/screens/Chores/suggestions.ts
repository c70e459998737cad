import type { AgeBand } from '../../../domain/records/chores';
import type { en } from '../../i18n/en';
import type { ChoreIcon } from './choreIcons';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const SCHOOL_DAYS = [1, 2, 3, 4, 5];
export const SCHOOL_NIGHTS = [0, 1, 2, 3, 4];
const [SUN, MON, TUE, WED, THU, FRI, SAT] = [0, 1, 2, 3, 4, 5, 6];

export type Suggestion = [
  name: keyof typeof en.chores.suggested,
  icon: ChoreIcon,
  valueCents: number,
  days: number[],
];

export const SUGGESTIONS: Record<AgeBand, Suggestion[]> = {
  '5-7': [
    ['toys', 'teddy-bear', 15, EVERY_DAY],
    ['bed', 'bed', 15, EVERY_DAY],
    ['teeth', 'toothbrush', 10, EVERY_DAY],
    ['dress', 'tshirt-crew', 10, SCHOOL_DAYS],
    ['feedPet', 'paw', 15, EVERY_DAY],
    ['setTable', 'silverware-fork-knife', 15, EVERY_DAY],
    ['hamper', 'basket', 10, EVERY_DAY],
    ['shoes', 'shoe-sneaker', 10, EVERY_DAY],
    ['backpack', 'bag-personal', 10, SCHOOL_DAYS],
    ['plants', 'watering-can', 25, [WED, SAT]],
    ['books', 'book-open-page-variant', 25, [SUN]],
    ['crumbs', 'broom', 25, [SAT]],
  ],
  '8-10': [
    ['bedroom', 'bed', 100, [SAT]],
    ['emptyDishwasher', 'dishwasher', 50, [MON, WED, FRI]],
    ['clearTable', 'silverware-fork-knife', 25, EVERY_DAY],
    ['read', 'book-open-page-variant', 25, SCHOOL_DAYS],
    ['schoolBag', 'bag-personal', 20, SCHOOL_NIGHTS],
    ['sweep', 'broom', 50, [TUE, SAT]],
    ['fold', 'tshirt-crew', 100, [SUN]],
    ['recycling', 'recycle', 50, [WED]],
    ['petBowls', 'paw', 50, [SUN, THU]],
    ['mail', 'mailbox', 10, SCHOOL_DAYS],
    ['dust', 'spray-bottle', 75, [SAT]],
    ['groceries', 'food-apple', 75, [SUN]],
    ['practice', 'music', 25, [MON, WED, FRI]],
  ],
  '11-13': [
    ['dishes', 'dishwasher', 75, [MON, WED, FRI]],
    ['trash', 'trash-can', 50, [MON, THU]],
    ['vacuum', 'vacuum', 150, [SAT]],
    ['walkDog', 'dog-side', 50, EVERY_DAY],
    ['homework', 'pencil', 25, SCHOOL_DAYS],
    ['lunch', 'food-apple', 40, SCHOOL_NIGHTS],
    ['sheets', 'bed', 100, [SUN]],
    ['sink', 'shower', 100, [SAT]],
    ['counters', 'spray-bottle', 25, EVERY_DAY],
    ['mop', 'broom', 150, [SUN]],
    ['rake', 'leaf', 250, [SAT]],
    ['helpCook', 'pot-steam', 100, [TUE]],
    ['towels', 'washing-machine', 100, [WED]],
  ],
  '14-16': [
    ['cook', 'pot-steam', 400, [WED]],
    ['laundry', 'washing-machine', 200, [SUN]],
    ['mow', 'mower', 800, [SAT]],
    ['bathroom', 'shower', 400, [SAT]],
    ['kitchen', 'dishwasher', 100, [MON, TUE, THU]],
    ['car', 'car-wash', 500, [SUN]],
    ['shop', 'cart', 300, [SAT]],
    ['floors', 'vacuum', 400, [SUN]],
    ['bins', 'trash-can', 100, [MON]],
    ['fridge', 'fridge', 200, [FRI]],
    ['iron', 'tshirt-crew', 200, [SUN]],
    ['windows', 'spray-bottle', 300, [SAT]],
    ['meals', 'pencil', 200, [FRI]],
  ],
};

import type { IconName } from '../../components/Icon';

const ICONS = new Map<string, IconName>([
  ['Animals', 'paw'],
  ['Books', 'book-open-page-variant'],
  ['Clothes', 'tshirt-crew'],
  ['Education', 'school'],
  ['Food', 'food-apple'],
  ['Games', 'gamepad-variant'],
  ['Health', 'heart-pulse'],
  ['Movies', 'movie-open'],
  ['Music', 'music'],
  ['Nature', 'pine-tree'],
  ['Sports', 'basketball'],
  ['Toys', 'teddy-bear'],
]);

/** Providers name their own categories, so not each one has a picture. */
export const iconOfCategory = (category: string) => ICONS.get(category);

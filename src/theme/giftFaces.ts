import { pickFor } from './pickFor';

/** A gift card's gradient, deep enough for white text in either theme. */
export const giftGradient = (brandName: string) =>
  pickFor<readonly [string, string]>(brandName, [
    ['#BE185D', '#831843'],
    ['#0E7490', '#164E63'],
    ['#6D28D9', '#4C1D95'],
    ['#C2410C', '#9A3412'],
    ['#1D4ED8', '#1E3A8A'],
    ['#0F766E', '#134E4A'],
    ['#A21CAF', '#701A75'],
    ['#15803D', '#14532D'],
    ['#BE123C', '#881337'],
  ]);

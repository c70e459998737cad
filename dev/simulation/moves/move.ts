import type { Household } from '../household';

/** Something that a family does, and how often beside the others. It may find nothing to act on. */
export type Move = [weight: number, act: (home: Household) => Promise<unknown>];

export type Moves = Record<string, Move>;

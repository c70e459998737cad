import type { World } from '../core/world';

/**
 * Does one kind of thing that is due for a family, and gives the time at which it is next due.
 * Run twice, late or beside itself, it has the same result.
 */
export type Step = (world: World, familyId: string) => Promise<number>;

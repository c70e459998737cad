import Chance from 'chance';
import type { LocalDriver } from '../driver/local';

/** What all the families of one simulation share. */
export class Run {
  /** The world's, the faults' and each family's dice are apart, so one race does not shift them all. */
  readonly dice: Chance.Chance;
  private readonly faultDice: Chance.Chance;
  readonly steps: string[] = [];
  readonly exercised = new Map<string, number>();
  operations = 0;
  /** While it is false, no fault is injected. */
  stormy = false;

  constructor(
    readonly driver: LocalDriver,
    readonly seed: number,
    /** Colliding transactions cost three seconds each on the emulator. */
    private racesLeft: number,
  ) {
    this.dice = new Chance(seed);
    this.faultDice = new Chance(seed, 'faults');
  }

  count(what: string) {
    this.exercised.set(what, (this.exercised.get(what) ?? 0) + 1);
  }

  note(who: string, what: string, details?: unknown) {
    this.count(what);
    const at = new Date(this.driver.world.now()).toISOString();
    this.steps.push(`${at} ${who}: ${what} ${JSON.stringify(details) ?? ''}`);
  }

  /** Whether a fault strikes now. `percent` is how often it does. */
  strikes(fault: string, percent: number) {
    const struck = this.stormy && this.faultDice.bool({ likelihood: percent });
    if (struck) {
      this.note('world', `fault: ${fault}`);
    }
    return struck;
  }

  races(fault: string, percent: number) {
    const raced = this.racesLeft > 0 && this.strikes(fault, percent);
    this.racesLeft -= Number(raced);
    return raced;
  }
}

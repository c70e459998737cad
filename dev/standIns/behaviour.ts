import type { Outside } from './outside';

export const BEHAVIOURS = [
  'succeed',
  'reject',
  'timeOut',
  'loseAnswer',
] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

/** Lets the dev console and tests choose how a provider treats the orders that it gets. */
export function providerBehaviour({ db }: Outside, provider: string) {
  const setting = db.doc(`standIns/${provider}`);

  const behaviour = async (): Promise<Behaviour> =>
    (await setting.get()).get('behaviour') ?? 'succeed';

  async function setBehaviour(next: Behaviour) {
    await setting.set({ behaviour: next }, { merge: true });
  }

  /** `timeOut` throws before `act` has run, and `loseAnswer` after it has accepted. */
  async function answer<Answer>(act: (accept: boolean) => Promise<Answer>) {
    const chosen = await behaviour();
    if (chosen !== 'timeOut') {
      const given = await act(chosen !== 'reject');
      if (chosen !== 'loseAnswer') {
        return given;
      }
    }
    throw new Error(`${provider} did not answer in time`);
  }

  return { answer, controls: { behaviour, setBehaviour } };
}

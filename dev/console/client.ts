import type { Session } from '../../domain/session';
import type { DemoSignIn } from '../demo/logins';
import type { DemoPerson } from '../demo/people';
import type { Milestone } from '../functions/milestones';
import type { Controls } from '../standIns';

type OverHttp<Functions> = {
  [Name in keyof Functions]: Functions[Name] extends (
    ...args: infer Args
  ) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};
type RemoteControls = { [Name in keyof Controls]: OverHttp<Controls[Name]> };

const byName = (make: (name: string) => unknown) =>
  new Proxy({}, { get: (_target, name) => make(String(name)) });

/** Talks to the `devConsole` function, from a browser or a phone. */
export function createConsoleClient(functionsUrl: string) {
  async function request<Result>(path: string, body?: object) {
    const response = await fetch(
      `${functionsUrl}/devConsole/${path}`,
      body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return (await response.json()).result as Result;
  }

  return {
    clockOffset: () => request<number>('clock'),
    setClock: (to: number) => request<number>('clock', { to }),
    nextMilestone: (name: Milestone, familyId?: string) =>
      request<number>('milestone', { name, familyId }),
    numberOf: (session: Session) =>
      request<string | undefined>('number', session),
    demoFamilyCode: () => request<string | undefined>('demo'),
    demoSignIn: (who: DemoPerson) => request<DemoSignIn>('demo', { who }),
    sweep: () => request<void>('sweep', {}),
    controls: byName(standIn =>
      byName(
        name =>
          (...args: unknown[]) =>
            request(`controls/${standIn}/${name}`, args),
      ),
    ) as RemoteControls,
  };
}

export type ConsoleClient = ReturnType<typeof createConsoleClient>;

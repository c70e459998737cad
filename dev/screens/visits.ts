import type { Audience } from '../../src/navigation/route';
import { routes } from '../../src/navigation/routes';
import type { RootParams } from '../../src/navigation/types';

type Name = keyof RootParams;

export interface Visit {
  label: string;
  name: Name;
  params: RootParams[Name];
}

const proof = { phone: '+12025550123', ticket: 'ticket' };
const tabs = <Tab extends string>(...all: Tab[]) =>
  all.map(screen => ({ screen }));

/** The type makes every route that takes params appear here. */
const paramsAbout = (
  childId: string,
  paydayId: string,
): {
  [N in Name as RootParams[N] extends undefined ? never : N]: RootParams[N][];
} => {
  const child = [{ childId }];
  return {
    ParentPhone: [{}],
    ParentCode: [proof],
    Recover: [{ proof }],
    FamilySetup: [{ proof }],
    Invitation: [
      {
        proof,
        invitations: [
          { familyId: 'riveras', familyName: 'The Riveras', invitedBy: 'Dana' },
        ],
      },
    ],
    ParentTabs: tabs('ParentHome', 'Chores', 'Approvals', 'Activity'),
    SpendHub: tabs('GiftCards', 'Invest', 'Donate'),
    Stock: [{ childId, symbol: 'RKTL', name: 'Rocketlark Space' }],
    PaydayPreview: [{ paydayId }],
    PaySlip: [{ childId, paydayId }],
    Fund: [{}],
    GoalForm: [{}],
    AwayDays: child,
    AwayForm: child,
    Bonus: child,
    CashOut: child,
    ChildDetail: child,
    ChildForm: child,
    ChoreForm: child,
    ChoreLibrary: child,
    DeleteChild: child,
    Goals: child,
    Interest: child,
    MoneyHistory: child,
    MoveMoney: child,
    OrderCard: child,
    PairDevice: child,
    PaySlips: child,
    Report: child,
    SpendCard: child,
    Wallet: child,
  };
};

/** Every screen and tab that an audience has. */
export function visitsOf(
  audience: Audience,
  childId: string,
  paydayId: string,
): Visit[] {
  const about: Partial<Record<Name, Visit['params'][]>> = paramsAbout(
    childId,
    paydayId,
  );
  return (Object.keys(routes) as Name[])
    .filter(name => routes[name].for.includes(audience))
    .flatMap(name =>
      (about[name] ?? [undefined]).map(params => ({
        label: (params && 'screen' in params && params.screen) || name,
        name,
        params,
      })),
    );
}

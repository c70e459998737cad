import type { calls } from '../../domain/calls';
import type { Feature } from './core/feature';
import { card } from './card';
import { chores } from './chores';
import { devices } from './devices';
import { family } from './family';
import { funding } from './funding';
import { giftCards } from './giftCards';
import { giving } from './giving';
import { household } from './household';
import { invest } from './invest';
import { money } from './money';
import { notices } from './notices';
import { payday } from './payday';
import { requests } from './requests';
import { signIn } from './signIn';
import { system } from './system';
import { texts } from './texts';

const features: Feature[] = [
  system,
  signIn,
  family,
  devices,
  household,
  chores,
  payday,
  money,
  funding,
  requests,
  giftCards,
  invest,
  giving,
  card,
  texts,
  notices,
];

export const handlers: Feature<typeof calls>['calls'] = Object.assign(
  {},
  ...features.map(feature => feature.calls),
);

export const tasks = features.flatMap(feature => feature.tasks ?? []);

export const webhooks = Object.fromEntries(
  features.flatMap(feature => Object.entries(feature.webhooks ?? {})),
);

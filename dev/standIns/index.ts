import { mapValues } from 'es-toolkit';
import type { Gateways } from '../../functions/src/gateways';
import { createBrokerStandIn } from './broker';
import { createCardsStandIn } from './cards';
import { createGiftCardsStandIn } from './giftCards';
import { createGivingStandIn } from './giving';
import type { Outside, Page } from './outside';
import { createPaymentsStandIn } from './payments';
import { createPushStandIn } from './push';
import { createSmsStandIn } from './sms';

/** Each stand-in has a gateway for the backend, and controls that play the vendor's other side. */
export function createStandIns(outside: Outside) {
  const all = {
    sms: createSmsStandIn(outside),
    push: createPushStandIn(outside),
    payments: createPaymentsStandIn(outside),
    giftCards: createGiftCardsStandIn(outside),
    broker: createBrokerStandIn(outside),
    giving: createGivingStandIn(outside),
    cards: createCardsStandIn(outside),
  };
  type All = typeof all;
  const each = <Part extends 'gateway' | 'controls'>(part: Part) =>
    mapValues(all, standIn => standIn[part]) as {
      [Name in keyof All]: All[Name][Part];
    };

  const gateways: Gateways = each('gateway');
  const pages: Record<string, Page> = all.payments.pages;
  return { gateways, controls: each('controls'), pages };
}

export type StandIns = ReturnType<typeof createStandIns>;
export type Controls = StandIns['controls'];

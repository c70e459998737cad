import type { moneyCalls } from '../../../domain/calls/money';
import type { Feature } from '../core/feature';
import { cashOut } from './cashOut';
import { moveMoney } from './moveMoney';
import { payBonus } from './payBonus';
import { takeBackBonus } from './takeBackBonus';

export const money: Feature<typeof moneyCalls> = {
  calls: { payBonus, takeBackBonus, moveMoney, cashOut },
};

import type * as z from 'zod';
import type { Cents } from '../../../domain/money';
import type { Area } from '../../../domain/records/ledger';
import { cause } from '../../../domain/refusal';

/** Holds an amount to what an area has, so that no tile is ever shown below zero. */
export const coveredBy = (
  area: Area | undefined,
  amount: z.ZodType<Cents, Cents>,
) =>
  area
    ? amount.refine(
        taken => taken <= area.balanceCents,
        cause('insufficientArea', {
          area: area.kind,
          balanceCents: area.balanceCents,
        }),
      )
    : amount;

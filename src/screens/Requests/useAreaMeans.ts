import { useTranslation } from 'react-i18next';
import { sumCents, type AreaKind } from '../../../domain/money';
import { openRequestsOf } from '../../../domain/queries/requests';
import { cause } from '../../../domain/refusal';
import { useAreas } from '../../hooks/useBalances';
import { useLive } from '../../hooks/useLive';

/** What there is to draw on. */
export interface Means {
  cents: number;
  hint: string;
  /** The encoded cause for asking more. */
  beyond: string;
}

/** Undefined until the balance is known. */
export function useAreaMeans(
  childId: string,
  area: AreaKind,
): Means | undefined {
  const { t } = useTranslation();
  const balanceCents = useAreas(childId).data?.[area].balanceCents;
  const askedCents = sumCents(
    (useLive(openRequestsOf(childId)).data ?? [])
      .filter(
        ({ status, fromArea }) => status === 'pending' && fromArea === area,
      )
      .map(request => request.amountCents),
  );
  const facts = { area, balanceCents: balanceCents ?? 0, askedCents };
  return balanceCents === undefined
    ? undefined
    : {
        cents: balanceCents,
        hint: t(
          askedCents > 0 ? 'spend.ask.balanceAsked' : 'spend.ask.balance',
          facts,
        ),
        beyond: cause('insufficientArea', facts),
      };
}

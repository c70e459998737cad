import { useTranslation } from 'react-i18next';
import { coveredPaydays, shortfallOf } from '../../../domain/payday/funding';
import { unfundedPaydays } from '../../../domain/queries/payday';
import { NO_FUNDS } from '../../../domain/records/ledger';
import { creditLegs } from '../../../domain/funds';
import { Banner } from '../../components/Banner';
import { useFunds } from '../../hooks/useBalances';
import { useLive } from '../../hooks/useLive';

/** Says beforehand where a top-up will go: to what the family owes, and to paydays held for it. */
export function TopUpEffects({ amountCents }: { amountCents: number }) {
  const { t } = useTranslation();
  const funds = useFunds().data ?? NO_FUNDS;
  const unfunded = useLive(unfundedPaydays()).data ?? [];
  const { family: addedCents, owed: repaidCents } = creditLegs(
    funds,
    amountCents,
  );
  const released = coveredPaydays(unfunded, funds.balanceCents + addedCents);
  return (
    <>
      {funds.owedCents > 0 && (
        <Banner
          variant="warn"
          text={
            amountCents > 0
              ? t('money.fund.repays', { repaidCents, addedCents })
              : t('money.fund.owes', { owedCents: funds.owedCents })
          }
        />
      )}
      {unfunded.map(payday => {
        const { id, weekEnding, totalCents } = payday;
        const shortCents = shortfallOf(payday, unfunded, funds);
        return released.includes(payday) ? (
          <Banner
            key={id}
            variant="success"
            text={t('money.fund.releases', { weekEnding, totalCents })}
          />
        ) : (
          <Banner
            key={id}
            variant="warn"
            text={t('money.fund.waits', { weekEnding, shortCents })}
          />
        );
      })}
    </>
  );
}

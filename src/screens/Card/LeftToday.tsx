import { useTranslation } from 'react-i18next';
import { leftToday, spentToday } from '../../../domain/card/limit';
import type { SpendCard } from '../../../domain/records/card';
import { Amount } from '../../components/Amount';
import { DetailRow } from '../../components/DetailRow';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { useAreas } from '../../hooks/useBalances';
import { useToday } from '../../hooks/useClock';

/** The most that the card would pay now: the lesser of Spend and what the limit leaves. */
export function LeftToday({ card }: { card: SpendCard }) {
  const { t } = useTranslation();
  const today = useToday();
  const spentCents = spentToday(card, today);
  const limitCents = card.dailyLimitCents;
  return (
    <Loaded live={useAreas(card.childId)} rows={2}>
      {({ spend }) => (
        <HeroBalance
          label={t('card.today.left')}
          cents={Math.min(spend.balanceCents, leftToday(card, today))}
        >
          <ProgressBar
            tone="indigo"
            label={t('card.today.limitUsed')}
            value={spentCents}
            max={limitCents}
          />
          <Stack gap="xs">
            <DetailRow
              label={t('card.today.limitUsed')}
              value={t('card.today.of', { spentCents, limitCents })}
            />
            <DetailRow
              label={t('card.today.inSpend')}
              value={<Amount cents={spend.balanceCents} />}
            />
          </Stack>
        </HeroBalance>
      )}
    </Loaded>
  );
}

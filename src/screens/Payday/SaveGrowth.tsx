import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/days';
import { growthOfSave } from '../../../domain/payday/interest';
import type { Child } from '../../../domain/records/family';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { LineChart } from '../../components/LineChart';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { useAreas } from '../../hooks/useBalances';
import { useToday } from '../../hooks/useClock';
import { useFamily } from '../../hooks/useFamily';
import { formatMonthDay } from '../../i18n/dates';

const PAYDAYS_AHEAD = 52;

function GrowthCard({ child, saveCents }: { child: Child; saveCents: number }) {
  const { t } = useTranslation();
  const today = useToday();
  const { nextBuild } = useFamily();
  const weeks = growthOfSave(
    child,
    { saveCents, payCents: child.allowanceCents },
    PAYDAYS_AHEAD,
  );
  const end = weeks.at(-1);
  const row = (key: 'now' | 'inAYear' | 'next' | 'overAYear', cents = 0) => (
    <DetailRow
      label={t(`payday.interest.${key}`)}
      value={<Amount cents={cents} />}
    />
  );
  return (
    <Card>
      <LineChart
        tone="emerald"
        summary={t('payday.interest.chart', {
          saveCents,
          endCents: end?.saveCents,
        })}
        points={weeks.map((week, index) => ({
          label: formatMonthDay(
            index === 0 ? today : addDays(nextBuild, 7 * (index - 1)),
          ),
          value: week.saveCents,
        }))}
      />
      {row('now', saveCents)}
      {row('inAYear', end?.saveCents)}
      {child.interestBasisPoints > 0 && (
        <>
          {row('next', weeks[1]?.interestCents)}
          {row('overAYear', end?.interestCents)}
        </>
      )}
    </Card>
  );
}

export function SaveGrowth({ child }: { child: Child }) {
  const { t } = useTranslation();
  const percent = child.interestBasisPoints / 100;
  return (
    <Section
      title={t('payday.interest.growth')}
      hint={t(`payday.interest.${percent > 0 ? 'with' : 'without'}`, {
        percent,
      })}
    >
      <Loaded live={useAreas(child.id)}>
        {({ save }) => (
          <GrowthCard child={child} saveCents={save.balanceCents} />
        )}
      </Loaded>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { AREA_KINDS } from '../../../domain/money';
import { hasSpareCents } from '../../../domain/payday/slips';
import type { PaydayLine } from '../../../domain/records/payday';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { areaLooks } from '../../theme/areas';
import { choreRows, earnedRows, type SlipRow } from './slipRows';

interface PartProps {
  title: string;
  hint?: string;
  rows: SlipRow[];
}

function Part({ rows, ...heading }: PartProps) {
  return rows.length === 0 ? null : (
    <Section {...heading}>
      <Card variant="list" accessibilityLabel={heading.title}>
        {rows.map(({ id, cents, ...row }) => (
          <ListRow
            key={id}
            {...row}
            trailing={<Amount cents={cents} muted={row.tone === 'neutral'} />}
          />
        ))}
      </Card>
    </Section>
  );
}

export function SlipDetails({ slip }: { slip: PaydayLine }) {
  const { t } = useTranslation();
  const parts = AREA_KINDS.map(area => ({
    id: area,
    icon: areaLooks[area].icon,
    tone: areaLooks[area].tone,
    title: t(`common.areas.${area}`),
    description: t('payday.slip.share', {
      percent: slip.split[area],
      totalCents: slip.totalCents,
    }),
    cents: slip.parts[area],
  }));
  return (
    <>
      <Part title={t('payday.slip.earned')} rows={earnedRows(slip)} />
      <Part
        title={t('payday.slip.split')}
        hint={hasSpareCents(slip) ? t('payday.slip.spareCents') : undefined}
        rows={parts}
      />
      <Part
        title={t('payday.slip.waiting')}
        hint={t('payday.slip.waitingHint')}
        rows={choreRows(slip.waiting, 'neutral')}
      />
    </>
  );
}

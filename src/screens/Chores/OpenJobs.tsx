import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/money';
import type { ChoreInstance } from '../../../domain/records/chores';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { RowContent } from '../../components/RowContent';
import { Section } from '../../components/Section';
import { useCall } from '../../hooks/useCall';
import { useHeldRows } from '../../hooks/useHeldRows';
import { useOnline } from '../../hooks/useOnline';
import { useToast } from '../../hooks/useToast';
import { describeCause } from '../../i18n/describeCause';
import { pictureOf } from './choreIcons';

interface Props {
  jobs: ChoreInstance[];
  pictures?: boolean;
}

/** Only the server knows who was first, so a claim waits for its answer. */
export function OpenJobs({ jobs, pictures }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const online = useOnline();
  const { run, busy } = useCall('claimJob');
  const { hold, holding } = useHeldRows(jobs);
  const [wantedId, setWantedId] = useState<string>();

  async function claim({ id, childId, title }: ChoreInstance) {
    setWantedId(id);
    const outcome = await run({ childId, instanceId: id });
    hold();
    toast.show(
      outcome.ok
        ? t('chores.jobs.claimed', { title })
        : describeCause(outcome.cause),
    );
  }

  return jobs.length === 0 ? null : (
    <Section title={t('chores.jobs.title')} hint={t('chores.jobs.hint')}>
      {jobs.map(job => (
        <Card key={job.id} accessibilityLabel={job.title}>
          <RowContent
            dense
            title={job.title}
            description={formatMoney(job.valueCents)}
            leading={
              <IconBadge {...pictureOf(job)} size={pictures ? 88 : 48} />
            }
          />
          <Button
            variant="secondary"
            tone="emerald"
            icon="hand-back-right"
            label={t('chores.jobs.claim')}
            busy={busy && job.id === wantedId}
            disabled={busy ? job.id !== wantedId : holding}
            disabledReason={online ? undefined : t('chores.jobs.offline')}
            onPress={() => claim(job)}
          />
        </Card>
      ))}
    </Section>
  );
}

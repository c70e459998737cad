import { useTranslation } from 'react-i18next';
import type { ChoreInstance } from '../../../domain/records/chores';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldError';
import { useCall } from '../../hooks/useCall';

export function GiveJobBack({ job }: { job: ChoreInstance }) {
  const { t } = useTranslation();
  const { run, busy, error } = useCall('claimJob');
  const { id: instanceId, childId } = job;
  return (
    <>
      <Button
        compact
        variant="quiet"
        icon="hand-back-right-off"
        label={t('chores.jobs.giveBack')}
        busy={busy}
        onPress={() => run({ childId, instanceId, wanted: false })}
      />
      <FieldError text={error} />
    </>
  );
}

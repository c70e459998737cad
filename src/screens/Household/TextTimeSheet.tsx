import { useTranslation } from 'react-i18next';
import { settingsSchema } from '../../../domain/calls/household';
import { CallButton } from '../../components/CallButton';
import { DateField } from '../../components/form/DateField';
import { Sheet } from '../../components/Sheet';
import { useCall } from '../../hooks/useCall';
import { useFamily } from '../../hooks/useFamily';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWhileMounted } from '../../hooks/useWhileMounted';

const schema = settingsSchema.pick({ textTime: true });

export function TextTimeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { textTime } = useFamily();
  const { run, busy } = useCall('updateSettings');
  const close = useWhileMounted(onClose);
  const { control, submit, error } = useSchemaForm(schema, { textTime });
  return (
    <Sheet
      visible
      title={t('household.textTime.title')}
      onClose={onClose}
      footer={
        <CallButton
          label={t('household.save')}
          busy={busy}
          error={error}
          onPress={submit(run, close)}
        />
      }
    >
      <DateField
        control={control}
        name="textTime"
        mode="time"
        label={t('household.textTime.label')}
        hint={t('household.textTime.hint')}
      />
    </Sheet>
  );
}

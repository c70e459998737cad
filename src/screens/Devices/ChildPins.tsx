import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { familyCalls } from '../../../domain/calls/family';
import type { Child } from '../../../domain/records/family';
import { Card } from '../../components/Card';
import { ChildAvatar } from '../../components/ChildAvatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PinField } from '../../components/form/PinField';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCall } from '../../hooks/useCall';
import { useChildren } from '../../hooks/useFamily';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToast } from '../../hooks/useToast';
import { useWhileMounted } from '../../hooks/useWhileMounted';

const schema = familyCalls.resetPin.input.pick({ pin: true });

function ResetPinSheet({ child, onClose }: { child: Child; onClose(): void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { id: childId, displayName: name } = child;
  const reset = useCall('resetPin');
  const close = useWhileMounted(onClose);
  const form = useSchemaForm(schema, { pin: '' });
  const submit = form.submit(
    ({ pin }) => reset.run({ childId, pin }),
    () => {
      toast.show(t('devices.pins.done', { name }));
      close();
    },
  );
  return (
    <ConfirmSheet
      visible
      title={t('devices.pins.reset', { name })}
      text={t('devices.pins.text')}
      confirmLabel={t('devices.pins.confirm')}
      busy={reset.busy}
      error={form.error}
      disabledReason={useOfflineReason()}
      onConfirm={submit}
      onClose={onClose}
    >
      <PinField
        control={form.control}
        name="pin"
        label={t('family.child.edit.pin')}
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}

export function ChildPins() {
  const { t } = useTranslation();
  const children = useChildren().data;
  const [chosen, setChosen] = useState<Child>();
  if (!children?.length) {
    return null;
  }
  return (
    <Section title={t('devices.pins.title')}>
      <Card variant="list">
        {children.map(child => (
          <ListRow
            key={child.id}
            leading={
              <ChildAvatar id={child.id} name={child.displayName} size={48} />
            }
            title={t('devices.pins.reset', { name: child.displayName })}
            onPress={() => setChosen(child)}
          />
        ))}
      </Card>
      {chosen && (
        <ResetPinSheet child={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Section>
  );
}

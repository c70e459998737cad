import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { plainAmount } from '../../../domain/money';
import type { Child } from '../../../domain/records/family';
import { Button } from '../../components/Button';
import { useCall } from '../../hooks/useCall';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ChildFields } from './ChildFields';
import { editedChildSchema } from './childSchemas';

export function EditChild({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finish = useFinish();
  const childId = child.id;
  const { run, busy } = useCall('updateChild');
  const form = useSchemaForm(editedChildSchema, {
    displayName: child.displayName,
    birthDate: child.birthDate,
    pin: '',
    allowanceCents: plainAmount(child.allowanceCents),
    split: {
      splitSave: String(child.splitSave),
      splitShare: String(child.splitShare),
      splitSpend: String(child.splitSpend),
    },
  });
  const onPress = form.submit(
    ({ split, ...details }) => run({ ...details, ...split, childId }),
    () => finish(t('family.child.edit.saved')),
  );
  return (
    <FormProvider {...form}>
      <ChildFields job="edit" error={form.error} save={{ busy, onPress }}>
        <Button
          variant="quiet"
          tone="red"
          icon="account-remove"
          label={t('family.child.delete', { name: child.displayName })}
          onPress={() => navigation.navigate('DeleteChild', { childId })}
        />
      </ChildFields>
    </FormProvider>
  );
}

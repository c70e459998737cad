import { StackActions, useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Field } from '../../components/form/Field';
import { useField } from '../../components/form/useField';
import { useCall, useOperationId } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ChildFields } from './ChildFields';
import { newChildSchema } from './childSchemas';

export function AddChild() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const operationId = useOperationId();
  const { run, busy } = useCall('addChild');
  const form = useSchemaForm(newChildSchema, {
    displayName: '',
    birthDate: '',
    pin: '',
    allowanceCents: '',
    split: { splitSave: '50', splitShare: '20', splitSpend: '30' },
    consent: false,
  });
  const consent = useField(form.control, 'consent');
  const onPress = form.submit(
    ({ split, ...details }) => run({ ...details, ...split, operationId }),
    ({ childId }) =>
      navigation.isFocused() &&
      navigation.dispatch(StackActions.replace('ChoreLibrary', { childId })),
  );
  return (
    <FormProvider {...form}>
      <ChildFields job="add" error={form.error} save={{ busy, onPress }}>
        <Field label={t('family.child.consent.label')} error={consent.error}>
          <Card variant="list">
            <CheckRow
              title={t('family.child.consent.title')}
              description={t('family.child.consent.text')}
              checked={consent.field.value === true}
              onChange={consent.field.onChange}
            />
          </Card>
        </Field>
      </ChildFields>
    </FormProvider>
  );
}

import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';

/** What every new parent is asked. Texts need a yes of their own, so nothing is chosen for them. */
export function NewParentFields({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{
    displayName: string;
    smsOptIn: boolean;
  }>();
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        icon="account"
        autoCapitalize="words"
        autoComplete="given-name"
        label={t('family.newParent.name')}
        hint={t('family.newParent.nameHint')}
      />
      <ChoiceField
        control={control}
        name="smsOptIn"
        label={t('family.newParent.texts')}
        hint={t('family.newParent.textsHint', { phone: formatPhone(phone) })}
        options={[
          {
            value: true,
            icon: 'message-text',
            label: t('family.newParent.yes'),
          },
          { value: false, icon: 'cellphone', label: t('family.newParent.no') },
        ]}
      />
    </>
  );
}

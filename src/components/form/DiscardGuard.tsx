import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';
import type { BoundProps } from './useField';

/** Asks before a screen with unsaved changes is left. Leaving as part of saving asks nothing. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
}: Pick<BoundProps<Values, Output>, 'control'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(
    isDirty && !isSubmitting && !isSubmitSuccessful,
    ({ data }) => setLeaving(data.action),
  );
  if (!leaving) {
    return null;
  }
  const close = () => setLeaving(undefined);
  return (
    <ConfirmSheet
      visible
      danger
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onClose={close}
      onConfirm={() => {
        close();
        navigation.dispatch(leaving);
      }}
    />
  );
}

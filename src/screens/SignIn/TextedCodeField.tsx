import { useEffect, useEffectEvent } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { oneTimeCodeField } from '../../../domain/codes';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/form/FieldError';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useCall } from '../../hooks/useCall';
import { useToast } from '../../hooks/useToast';

export const textedCodeSchema = z.object({ code: oneTimeCodeField });

interface Props {
  control: Control<z.infer<typeof textedCodeSchema>>;
  phone: string;
  /** The last digit is in. */
  onComplete(): void;
}

/** Takes the code that a number was sent, and helps when none came. */
export function TextedCodeField({ control, phone, onComplete }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const resend = useCall('requestCode');
  const whole = oneTimeCodeField.safeParse(
    useWatch({ control, name: 'code' }),
  ).data;
  const complete = useEffectEvent(onComplete);
  useEffect(() => {
    if (whole) {
      complete();
    }
  }, [whole]);

  async function sendAgain() {
    if ((await resend.run({ phone })).ok) {
      toast.show(t('signIn.code.resent'));
    }
  }

  return (
    <>
      <TextField
        autoFocus
        control={control}
        name="code"
        label={t('signIn.code.label')}
        icon="numeric"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Card>
        <Text variant="strong">{t('signIn.code.missing')}</Text>
        <Text variant="small" muted>
          {t('signIn.code.optedOut')}
        </Text>
        <Button
          compact
          variant="secondary"
          label={t('signIn.code.resend')}
          busy={resend.busy}
          onPress={sendAgain}
        />
        <FieldError text={resend.error} />
      </Card>
    </>
  );
}

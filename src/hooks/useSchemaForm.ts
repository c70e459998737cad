import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { cause, readCause } from '../../domain/refusal';
import type { Outcome } from '../api/api';
import { describeCause } from '../i18n/describeCause';
import { useToast } from './useToast';
import { useIsMounted } from './useWhileMounted';

/** A form checked by a schema. Name its fields as the call does, and a refusal lands beside its field. */
export function useSchemaForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const isMounted = useIsMounted();
  const form = useForm<Typed, unknown, Checked>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });

  /** Gives the handler for the form's button. */
  function submit<Result>(
    send: (values: Checked) => Promise<Outcome<Result>>,
    onDone?: (result: Result, values: Checked) => void,
  ) {
    const handler = form.handleSubmit(async values => {
      const outcome = await send(values);
      if (outcome.ok) {
        return onDone?.(outcome.result, values);
      }
      if (!isMounted() && outcome.refused) {
        return toast.show(
          t('common.refusedAfterLeaving', {
            cause: describeCause(outcome.cause),
          }),
        );
      }
      const { code, params, field } = outcome.cause;
      const name = field && field in form.getValues() ? field : 'root';
      form.setError(name as Path<Typed>, { message: cause(code, params) });
    });
    return () => handler();
  }

  const failure = form.formState.errors.root?.message;
  return {
    ...form,
    submit,
    /** A failure that belongs to no one field. */
    error: failure && describeCause(readCause(failure)),
  };
}

import { i18n } from '.';

interface Described {
  code: string;
  params?: Record<string, unknown>;
}

/** A newer server may refuse with a code that this build has no words for. */
export const describeCause = ({ code, params }: Described): string =>
  i18n.t(`refusals.${code}`, {
    ...params,
    defaultValue: i18n.t('common.unknownRefusal'),
  });

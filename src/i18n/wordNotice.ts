import { i18n } from '.';
import type { Notice } from '../../domain/notices';

export const wordNotice = ({ kind, ...facts }: Notice) => ({
  title: i18n.t(`notices.kinds.${kind}.title`, facts),
  body: i18n.t(`notices.kinds.${kind}.body`, {
    ...facts,
    context: facts.amountCents === 0 ? 'unpaid' : undefined,
  }),
});

import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { dailyLimitField } from '../../../domain/calls/card';
import { typedAmount } from '../../../domain/fields';
import { plainAmount } from '../../../domain/money';
import type { SpendCard } from '../../../domain/records/card';
import { CallButton } from '../../components/CallButton';
import { Sheet } from '../../components/Sheet';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWhileMounted } from '../../hooks/useWhileMounted';
import { DailyLimitField } from './DailyLimitField';

const schema = z.object({ dailyLimitCents: typedAmount(dailyLimitField) });

interface Props {
  card: SpendCard;
  onClose(): void;
}

export function LimitSheet({ card, onClose }: Props) {
  const { t } = useTranslation();
  const setLimit = useCall('setCardLimit');
  const close = useWhileMounted(onClose);
  const form = useSchemaForm(schema, {
    dailyLimitCents: plainAmount(card.dailyLimitCents),
  });
  const save = (
    <CallButton
      error={form.error}
      label={t('card.limit.save')}
      busy={setLimit.busy}
      onPress={form.submit(
        limit => setLimit.run({ cardId: card.id, ...limit }),
        close,
      )}
    />
  );
  return (
    <Sheet
      visible
      title={t('card.limit.title')}
      onClose={onClose}
      footer={save}
    >
      <DailyLimitField control={form.control} name="dailyLimitCents" />
    </Sheet>
  );
}

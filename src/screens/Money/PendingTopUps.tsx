import { useTranslation } from 'react-i18next';
import { pendingTopUps } from '../../../domain/queries/funding';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useLive } from '../../hooks/useLive';

interface Props {
  /** The top-up that the form is starting, which is not left over from an earlier visit. */
  exceptId: string;
  onOpen(topUpId: string): void;
}

/** Checkouts that either parent opened and has not finished, so that nobody pays twice by mistake. */
export function PendingTopUps({ exceptId, onOpen }: Props) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const topUps = useLive(pendingTopUps()).data?.filter(
    ({ id }) => id !== exceptId,
  );
  return topUps?.length ? (
    <Section title={t('money.fund.unfinished')}>
      <Card variant="list">
        {topUps.map(({ id, amountCents, startedBy, createdAt }) => (
          <ListRow
            key={id}
            icon="timer-sand"
            tone="amber"
            title={t('money.fund.topUp', { amountCents })}
            description={t('money.fund.started', {
              name: startedBy.name,
              when: formatInstant(createdAt),
            })}
            onPress={() => onOpen(id)}
          />
        ))}
      </Card>
    </Section>
  ) : null;
}

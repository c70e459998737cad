import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Cards, type SpendCard } from '../../../domain/records/card';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { useCall } from '../../hooks/useCall';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { expectChange } from '../../store/expectChange';
import { EndCardSheet } from './EndCardSheet';
import { LimitSheet } from './LimitSheet';

/** For parents. */
export function CardControls({ card }: { card: SpendCard }) {
  const { t } = useTranslation();
  const freeze = useCall('freezeCard');
  const offline = useOfflineReason();
  const [sheet, setSheet] = useState<'limit' | 'end'>();
  const closeSheet = () => setSheet(undefined);

  function setFrozen(frozen: boolean) {
    const status = frozen ? 'frozen' : 'active';
    freeze.run(
      { cardId: card.id, frozen },
      { expect: [expectChange(Cards, card, { status })] },
    );
  }

  return (
    <Stack>
      <ErrorBanner text={freeze.error} />
      <Card variant="list">
        {card.status !== 'ordered' && (
          <SwitchRow
            icon="snowflake"
            tone="cyan"
            title={t('card.freeze.title')}
            description={offline ?? t('card.freeze.hint')}
            value={card.status === 'frozen'}
            disabled={Boolean(offline)}
            onChange={setFrozen}
          />
        )}
        <ListRow
          icon="speedometer"
          tone="indigo"
          title={t('card.limit.title')}
          trailing={<Amount cents={card.dailyLimitCents} />}
          onPress={() => setSheet('limit')}
        />
        <ListRow
          icon="credit-card-refresh"
          tone="amber"
          title={t('card.end.title')}
          onPress={() => setSheet('end')}
        />
      </Card>
      {sheet === 'limit' && <LimitSheet card={card} onClose={closeSheet} />}
      {sheet === 'end' && <EndCardSheet card={card} onClose={closeSheet} />}
    </Stack>
  );
}

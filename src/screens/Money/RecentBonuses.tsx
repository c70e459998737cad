import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canTakeBack, TAKE_BACK_DAYS } from '../../../domain/bonuses';
import {
  latestBonuses,
  MAX_QUEUED_BONUSES,
} from '../../../domain/queries/money';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useClock';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useLive } from '../../hooks/useLive';
import { TakeBackBonus } from './TakeBackBonus';

/** The child's bonuses that can still be taken back. */
export function RecentBonuses({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const now = useNow();
  const [openId, setOpenId] = useState<string>();
  const close = () => setOpenId(undefined);
  const bonuses = useLive(
    latestBonuses(childId, MAX_QUEUED_BONUSES),
  ).data?.filter(bonus => canTakeBack(bonus, now) || bonus.id === openId);
  if (!bonuses?.length) {
    return null;
  }
  return (
    <Section
      title={t('money.bonus.recent')}
      hint={t('money.bonus.recentHint', { days: TAKE_BACK_DAYS })}
    >
      <Card variant="list">
        {bonuses.map(({ id, message, status, amountCents, createdAt }) => (
          <ListRow
            key={id}
            icon={status === 'queued' ? 'calendar-clock' : 'gift'}
            tone="amber"
            title={message || t('money.bonus.title')}
            description={t(`money.bonus.status.${status}`, {
              when: formatInstant(createdAt),
            })}
            trailing={<Amount cents={amountCents} />}
            onPress={() => setOpenId(id)}
          />
        ))}
      </Card>
      {openId && (
        <Sheet visible title={t('money.takeBack.title')} onClose={close}>
          <TakeBackBonus bonusId={openId} onDone={close} />
        </Sheet>
      )}
    </Section>
  );
}

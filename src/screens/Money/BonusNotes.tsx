import { useTranslation } from 'react-i18next';
import { DAY } from '../../../domain/days';
import { latestBonuses } from '../../../domain/queries/money';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useClock';
import { useLive } from '../../hooks/useLive';

const MAX_NOTES = 2;
const SHOWN_FOR = 3 * DAY;

const LOOKS = {
  paid: { icon: 'gift', tone: 'amber' },
  queued: { icon: 'calendar-star', tone: 'amber' },
  takenBack: { icon: 'undo-variant', tone: 'neutral' },
} as const;

/** Tells a child of their latest bonuses, with the parent's message, for a few days. */
export function BonusNotes({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const bonuses = useLive(latestBonuses(childId, MAX_NOTES)).data?.filter(
    ({ changedAt }) => now < changedAt + SHOWN_FOR,
  );
  if (!bonuses?.length) {
    return null;
  }
  return (
    <Card variant="list" accessibilityLabel={t('money.notes.label')}>
      {bonuses.map(
        ({ id, status, message, givenBy, amountCents, takenBackCents }) => (
          <ListRow
            key={id}
            {...LOOKS[status]}
            title={t(`money.notes.${status}`, {
              name: givenBy.name,
              amountCents,
              takenBackCents,
            })}
            description={
              status === 'takenBack'
                ? t('money.notes.mistake')
                : message && t('activity.quoted', { words: message })
            }
          />
        ),
      )}
    </Card>
  );
}

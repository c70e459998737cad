import { useTranslation } from 'react-i18next';
import type { SpendCard } from '../../../domain/records/card';
import { Tag } from '../../components/Tag';
import type { Shown } from '../../hooks/useLive';

const LOOKS = {
  ordered: { tone: 'amber', icon: 'truck-delivery' },
  active: { tone: 'emerald', icon: 'check-circle' },
  frozen: { tone: 'cyan', icon: 'snowflake' },
  closed: { tone: 'neutral', icon: 'close-circle' },
} as const;

export function CardStatusTag({ card }: { card: Shown<SpendCard> }) {
  const { t } = useTranslation();
  const { tone, icon } = LOOKS[card.status];
  return (
    <Tag
      label={t(`card.status.${card.status}`)}
      tone={tone}
      icon={card.pending ? 'progress-clock' : icon}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useFamily } from '../../hooks/useFamily';
import { Explainer } from './Explainer';

const TOPICS = [
  { topic: 'payday', icon: 'calendar-check', tone: 'emerald' },
  { topic: 'held', icon: 'pause-circle', tone: 'amber' },
  { topic: 'texts', icon: 'message-reply-text', tone: 'cyan' },
  { topic: 'split', icon: 'chart-pie', tone: 'primary' },
  { topic: 'quotes', icon: 'chart-line', tone: 'indigo' },
  { topic: 'moneyOut', icon: 'bank-transfer-out', tone: 'emerald' },
] as const;

export default function HelpScreen() {
  const { t } = useTranslation();
  const { textTime } = useFamily();
  return (
    <Screen title={t('household.help.title')}>
      <Stack>
        {TOPICS.map(({ topic, ...look }) => (
          <Explainer
            key={topic}
            {...look}
            title={t(`household.help.${topic}.question`)}
            text={t(`household.help.${topic}.answer`, { textTime })}
          />
        ))}
      </Stack>
    </Screen>
  );
}

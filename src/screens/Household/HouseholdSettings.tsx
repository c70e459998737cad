import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFamily } from '../../hooks/useFamily';
import { zoneName } from '../../i18n/timeZones';
import { TextTimeSheet } from './TextTimeSheet';

export function HouseholdSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, timezone, textTime } = useFamily();
  const [choosingTime, setChoosingTime] = useState(false);
  return (
    <Section title={t('household.family.title')}>
      <Card variant="list">
        <ListRow
          icon="home-heart"
          title={name}
          description={zoneName(timezone)}
          onPress={() => navigation.navigate('FamilyDetails')}
        />
        <ListRow
          icon="message-text-clock"
          tone="indigo"
          title={t('household.textTime.title')}
          description={t('household.textTime.at', { textTime })}
          onPress={() => setChoosingTime(true)}
        />
        <ListRow
          icon="bag-suitcase"
          tone="cyan"
          title={t('household.family.away')}
          description={t('household.family.awayHint')}
          onPress={() => navigation.navigate('AwayDays', {})}
        />
        <ListRow
          icon="sprout"
          tone="emerald"
          title={t('household.family.interest')}
          description={t('household.family.interestHint')}
          onPress={() => navigation.navigate('Interest', {})}
        />
        <ListRow
          icon="bank-transfer-out"
          tone="amber"
          title={t('money.withdraw.title')}
          description={t('household.family.withdrawHint')}
          onPress={() => navigation.navigate('Withdraw')}
        />
      </Card>
      {choosingTime && <TextTimeSheet onClose={() => setChoosingTime(false)} />}
    </Section>
  );
}

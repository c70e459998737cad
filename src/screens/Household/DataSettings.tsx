import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useParents } from '../../hooks/useParents';
import { LeaveFamilySheet } from '../Family/LeaveFamilySheet';
import { ExportRow } from './ExportRow';

export function DataSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useParents().data?.me.role;
  const [leaving, setLeaving] = useState(false);
  return (
    <Section title={t('household.data.title')}>
      <Card variant="list">
        <ListRow
          icon="help-circle"
          title={t('household.help.title')}
          description={t('household.help.hint')}
          onPress={() => navigation.navigate('Help')}
        />
        <ExportRow hint={t('household.export.hint')} />
        {role && (
          <ListRow
            icon="delete-forever"
            tone="red"
            title={t('household.data.delete')}
            description={t(`household.data.${role}`)}
            onPress={() =>
              role === 'owner'
                ? navigation.navigate('DeleteFamily')
                : setLeaving(true)
            }
          />
        )}
      </Card>
      {leaving && <LeaveFamilySheet onClose={() => setLeaving(false)} />}
    </Section>
  );
}

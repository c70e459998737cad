import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

export function ExportRow({ hint }: { hint: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="download"
      tone="cyan"
      title={t('household.export.title')}
      description={hint}
      onPress={() => navigation.navigate('Export')}
    />
  );
}

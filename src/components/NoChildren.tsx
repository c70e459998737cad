import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoChildren({ hint }: { hint: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-child"
      title={t('common.noChildren.title')}
      hint={hint}
      action={{
        label: t('common.noChildren.add'),
        onPress: () => navigation.navigate('ChildForm', {}),
      }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useChild } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { AddChild } from './AddChild';
import { EditChild } from './EditChild';

function StoredChild({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const child = useChild(childId);
  return child.data ? (
    <EditChild child={child.data} />
  ) : (
    <Screen title={t('family.child.edit.title')}>
      <Loaded live={child}>
        {() => <EmptyState icon="account-off" title={t('family.child.gone')} />}
      </Loaded>
    </Screen>
  );
}

export default function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const { childId } = route.params;
  return childId ? (
    <StoredChild key={childId} childId={childId} />
  ) : (
    <AddChild />
  );
}

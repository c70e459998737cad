import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useChildren } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { PairingChoices } from './PairingChoices';

export default function PairDeviceScreen({
  route,
  navigation,
}: ScreenProps<'PairDevice'>) {
  const { t } = useTranslation();
  const childId = route.params?.childId;
  return (
    <Screen title={t('devices.pair.title')}>
      <Loaded live={useChildren()}>
        {children =>
          children.length > 0 ? (
            <PairingChoices
              childIds={childId ? [childId] : children.map(({ id }) => id)}
            />
          ) : (
            <EmptyState
              icon="account-plus"
              title={t('devices.pair.noChild')}
              hint={t('devices.pair.noChildHint')}
              action={{
                label: t('family.child.add.title'),
                onPress: () => navigation.navigate('ChildForm', {}),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

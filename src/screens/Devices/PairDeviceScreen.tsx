import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { NoChildren } from '../../components/NoChildren';
import { Screen } from '../../components/Screen';
import { useChildren } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { PairingChoices } from './PairingChoices';

export default function PairDeviceScreen({ route }: ScreenProps<'PairDevice'>) {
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
            <NoChildren hint={t('devices.pair.noChild')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

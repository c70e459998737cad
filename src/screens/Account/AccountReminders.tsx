import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Parents } from '../../../domain/records/family';
import { Banner } from '../../components/Banner';
import { useCall } from '../../hooks/useCall';
import { useRecord } from '../../hooks/useLive';
import { useSession } from '../../hooks/useSession';
import { expectChange } from '../../store/expectChange';

/** Says that the parent's phone still counts as lost, or offers a recovery code until they answer. */
export function AccountReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useRecord(Parents, useSession().userId).data;
  const decline = useCall('declineRecoveryCode');
  if (me?.phoneLostAt) {
    return (
      <Banner
        variant="warn"
        icon="cellphone-off"
        title={t('account.lost.reminder')}
        text={t('account.lost.meanwhile')}
        action={{
          label: t('account.lost.review'),
          onPress: () => navigation.navigate('LostPhone'),
        }}
      />
    );
  }
  return me?.recovery === 'toOffer' ? (
    <Banner
      icon="lifebuoy"
      text={t('account.recovery.offer')}
      action={{
        label: t('account.recovery.accept'),
        onPress: () => navigation.navigate('RecoveryCode'),
      }}
      onDismiss={() =>
        decline.run(
          {},
          { expect: [expectChange(Parents, me, { recovery: 'none' })] },
        )
      }
    />
  ) : null;
}

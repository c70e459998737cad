import { useTranslation } from 'react-i18next';
import { Families } from '../../domain/records/family';
import { Button } from '../components/Button';
import { Loaded } from '../components/Loaded';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen, ScreenNoticeContext } from '../components/Screen';
import { FamilyContext } from '../hooks/useFamily';
import { useRecord } from '../hooks/useLive';
import { useSession } from '../hooks/useSession';
import { useAppDispatch } from '../hooks/useStore';
import { UnfinishedOperations } from '../screens/Money/UnfinishedOperations';
import { signOut } from '../store/signIn';
import { Notices } from './Notices';
import { ScreenStack } from './ScreenStack';

const offlineBanner = <OfflineBanner />;

export function SignedIn() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { familyId, role } = useSession();
  const family = useRecord(Families, familyId);
  if (!family.data) {
    const failed = family.failed || family.data === null;
    return (
      <Screen title={t('common.appName')} onBack={false}>
        <Loaded live={{ ...family, failed }} />
        {failed && (
          <Button
            variant="quiet"
            label={t('account.signOut.label')}
            onPress={() => dispatch(signOut())}
          />
        )}
      </Screen>
    );
  }
  return (
    <FamilyContext value={family.data}>
      <ScreenNoticeContext value={offlineBanner}>
        <ScreenStack audience={role} />
      </ScreenNoticeContext>
      <Notices />
      <UnfinishedOperations />
    </FamilyContext>
  );
}

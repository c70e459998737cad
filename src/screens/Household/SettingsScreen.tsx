import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AccessSettings } from '../Account/AccessSettings';
import { AppearanceSettings } from './AppearanceSettings';
import { ApprovalRules } from './ApprovalRules';
import { DataSettings } from './DataSettings';
import { HouseholdSettings } from './HouseholdSettings';
import { NoticeSettings } from './NoticeSettings';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('household.title')}>
      <HouseholdSettings />
      <ApprovalRules />
      <NoticeSettings />
      <AppearanceSettings />
      <AccessSettings />
      <DataSettings />
    </Screen>
  );
}

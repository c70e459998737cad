import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

const LOOKS = {
  Parents: { icon: 'account-supervisor', tone: 'primary' },
  Devices: { icon: 'devices', tone: 'indigo' },
  PairDevice: { icon: 'link-plus', tone: 'emerald' },
  ChangePhone: { icon: 'phone-sync', tone: 'cyan' },
  RecoveryCode: { icon: 'lifebuoy', tone: 'amber' },
  LostPhone: { icon: 'cellphone-off', tone: 'red' },
} as const;

interface Props {
  to: keyof typeof LOOKS;
  /** How things stand, in place of the usual hint. */
  status?: string;
}

/** A row that opens one of the screens on who gets in. */
export function AccessRow({ to, status }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...LOOKS[to]}
      title={t(`account.rows.${to}.title`)}
      description={status ?? t(`account.rows.${to}.hint`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}

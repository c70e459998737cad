import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useChild } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { RecentActivity } from '../Activity/RecentActivity';
import { WeekChart } from '../Chores/WeekChart';
import { Balances } from './Balances';
import { Shortcuts, type Shortcut } from './Shortcuts';

const EVERYDAY: Shortcut[] = [
  'Bonus',
  'MoveMoney',
  'ChoreLibrary',
  'CashOut',
  'Wallet',
  'Goals',
  'PaySlips',
  'Report',
  'AwayDays',
  'PairDevice',
];

export default function ChildDetailScreen({
  route,
  navigation,
}: ScreenProps<'ChildDetail'>) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const name = useChild(childId).data?.displayName ?? '';
  return (
    <Screen
      title={name}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('home.detail.edit', { name })}
          onPress={() => navigation.navigate('ChildForm', { childId })}
        />
      }
    >
      <Balances childId={childId} />
      <Shortcuts childId={childId} screens={EVERYDAY} />
      <WeekChart childId={childId} />
      <RecentActivity childId={childId} />
    </Screen>
  );
}

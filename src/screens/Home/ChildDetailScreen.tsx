import { useTranslation } from 'react-i18next';
import { Balances } from '../../components/Balances';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useChild } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { RecentActivity } from '../Activity/RecentActivity';
import { CardSummary } from '../Card/CardSummary';
import { WeekChart } from '../Chores/WeekChart';
import { EarningsCard } from './EarningsCard';
import { Shortcuts, type Shortcut } from './Shortcuts';

const MONEY: Shortcut[] = ['Bonus', 'MoveMoney', 'CashOut', 'Wallet'];
const MORE: Shortcut[] = [
  'ChoreLibrary',
  'AwayDays',
  'PairDevice',
  'Goals',
  'PaySlips',
  'Report',
];

export default function ChildDetailScreen({
  route,
  navigation,
}: ScreenProps<'ChildDetail'>) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const child = useChild(childId).data;
  if (child === null) {
    return (
      <Screen title={t('home.detail.gone.header')}>
        <EmptyState
          icon="account-off"
          tone="neutral"
          title={t('home.detail.gone.title')}
        />
      </Screen>
    );
  }
  const name = child?.displayName ?? '';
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
      <Shortcuts childId={childId} screens={MONEY} />
      <EarningsCard childId={childId} />
      <WeekChart childId={childId} />
      <Shortcuts childId={childId} screens={MORE} />
      <CardSummary childId={childId} />
      <RecentActivity childId={childId} />
    </Screen>
  );
}

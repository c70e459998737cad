import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Obstacle } from '../../../domain/household/obstacles';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { space } from '../../theme/scales';
import { GiftCodesSheet } from './GiftCodesSheet';

/** Amber is for what the parent only has to wait for. */
const LOOKS = {
  requests: { icon: 'hand-wave', tone: 'primary', way: 'approvals' },
  chores: { icon: 'broom', tone: 'primary', way: 'approvals' },
  chorePay: { icon: 'calendar-clock', tone: 'amber', way: 'payday' },
  bonuses: { icon: 'gift', tone: 'amber', way: 'bonus' },
  paydays: { icon: 'calendar-check', tone: 'primary', way: 'approvals' },
  holdings: { icon: 'chart-line', tone: 'indigo', way: 'wallet' },
  orders: { icon: 'progress-clock', tone: 'amber', way: 'wallet' },
  card: { icon: 'credit-card', tone: 'indigo', way: 'card' },
  holds: { icon: 'credit-card-clock', tone: 'amber', way: 'card' },
  giftCards: { icon: 'wallet-giftcard', tone: 'cyan', way: 'codes' },
  areas: { icon: 'cash-multiple', tone: 'emerald', way: 'cashOut' },
  topUps: { icon: 'progress-clock', tone: 'amber', way: 'topUps' },
  owed: { icon: 'alert-circle', tone: 'red', way: 'fund' },
  balance: { icon: 'bank-transfer-out', tone: 'emerald', way: 'withdraw' },
  refunds: { icon: 'progress-clock', tone: 'amber', way: 'withdraw' },
} as const;

export function ObstacleRow({ obstacle }: { obstacle: Obstacle }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [handingOver, setHandingOver] = useState(false);
  const { kind, count, amountCents, childId = '' } = obstacle;
  const { way, ...look } = LOOKS[kind];
  const ways = {
    approvals: () =>
      navigate('ParentTabs', { screen: 'Approvals' }, { pop: true }),
    payday: () => navigate('PaydayPreview', {}),
    bonus: () => navigate('Bonus', { childId }),
    wallet: () => navigate('Wallet', { childId }),
    card: () => navigate('SpendCard', { childId }),
    codes: () => setHandingOver(true),
    cashOut: () => navigate('CashOut', { childId }),
    topUps: () => navigate('Fund', {}),
    fund: () => navigate('Fund', { amountCents }),
    withdraw: () => navigate('Withdraw'),
  };
  return (
    <ListRow
      {...look}
      title={t(`household.obstacles.${kind}.title`, { count, amountCents })}
      description={t(`household.obstacles.${kind}.hint`)}
    >
      <Row style={styles.action}>
        <Button
          compact
          variant="secondary"
          label={t(`household.obstacles.${kind}.action`)}
          onPress={ways[way]}
        />
      </Row>
      {handingOver && (
        <GiftCodesSheet
          childId={childId}
          onClose={() => setHandingOver(false)}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ action: { marginTop: space.xs } });

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOnline } from '../../hooks/useOnline';
import type { RootParams } from '../../navigation/types';
import { radius, space } from '../../theme/scales';
import type { Tone } from '../../theme/tones';
import { useLargeText } from '../../theme/useLargeText';

interface Look {
  icon: IconName;
  tone: Tone;
  movesMoney?: true;
}

const LOOKS = {
  AwayDays: { icon: 'bag-suitcase', tone: 'cyan' },
  Bonus: { icon: 'gift', tone: 'amber', movesMoney: true },
  CashOut: { icon: 'cash-fast', tone: 'indigo', movesMoney: true },
  ChoreLibrary: { icon: 'broom', tone: 'emerald' },
  Goals: { icon: 'flag-checkered', tone: 'emerald' },
  MoneyHistory: { icon: 'history', tone: 'cyan' },
  MoveMoney: { icon: 'swap-horizontal', tone: 'cyan', movesMoney: true },
  MyWeek: { icon: 'calendar-check', tone: 'amber' },
  PairDevice: { icon: 'cellphone-link', tone: 'primary' },
  PaySlips: { icon: 'receipt-text', tone: 'primary' },
  Report: { icon: 'chart-bar', tone: 'indigo' },
  SpendHub: { icon: 'storefront', tone: 'indigo', movesMoney: true },
  Wallet: { icon: 'wallet', tone: 'primary' },
} satisfies { [Name in keyof RootParams]?: Look };

export type Shortcut = keyof typeof LOOKS;

interface Props {
  childId: string;
  screens: readonly Shortcut[];
  /** Large pictures, for a child who goes by them alone. */
  large?: boolean;
}

/** A grid of ways to one child's screens. */
export function Shortcuts({ childId, screens, large }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const crowded = useLargeText();
  const isOff = ({ movesMoney }: Look) => Boolean(movesMoney) && !online;
  return (
    <Card style={styles.card}>
      <Row wrap gap="none" align="flex-start">
        {screens.map(screen => {
          const { icon, tone } = LOOKS[screen];
          const off = isOff(LOOKS[screen]);
          return (
            <Touchable
              key={screen}
              disabled={off}
              onPress={() =>
                navigation.dispatch(CommonActions.navigate(screen, { childId }))
              }
              style={[
                styles.cell,
                screens.length % 3 === 0 && styles.third,
                crowded && styles.half,
              ]}
            >
              <IconBadge
                icon={icon}
                tone={off ? 'neutral' : tone}
                size={large ? 76 : 52}
              />
              <Text
                variant={large ? 'label' : 'tag'}
                align="center"
                muted={off}
              >
                {t(`home.shortcuts.${screen}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {screens.some(screen => isOff(LOOKS[screen])) && (
        <Text variant="caption" muted align="center">
          {t('common.offline.moneyDisabled')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  cell: {
    width: '25%',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.xxs,
    borderRadius: radius.md,
  },
  third: { width: '33.33%' },
  half: { width: '50%' },
});

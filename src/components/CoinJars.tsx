import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { coinsFor, JAR_COINS } from '../../domain/coins';
import { AREA_KINDS, type AreaKind, type ByArea } from '../../domain/money';
import { usePlatform } from '../hooks/usePlatform';
import { areaLooks } from '../theme/areas';
import { brand } from '../theme/brand';
import { circle, radius, space } from '../theme/scales';
import { Amount } from './Amount';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const COIN = 17;
const COINS_ACROSS = 4;
const JAR_PADDING = space.xs;

interface Props {
  balances: ByArea<number>;
  pending: readonly AreaKind[];
}

/** The three balances as jars of coins, for a child who can't read amounts yet. */
export function CoinJars({ balances, pending }: Props) {
  const { t } = useTranslation();
  const { Gradient } = usePlatform();
  const coins = coinsFor(balances);
  return (
    <Row gap="sm" wrap align="stretch">
      {AREA_KINDS.map(area => (
        <View
          key={area}
          accessible
          role="group"
          aria-label={t('common.areaBalance', {
            area,
            balanceCents: balances[area],
          })}
          aria-busy={pending.includes(area)}
          style={styles.third}
        >
          <Gradient colors={areaLooks[area].gradient} style={styles.tile}>
            <Icon
              name={
                pending.includes(area) ? 'progress-clock' : areaLooks[area].icon
              }
              size={44}
              color={brand.onDeep}
            />
            <View style={styles.jar}>
              {range(coins[area]).map(coin => (
                <View key={coin} testID="coin" style={styles.coin} />
              ))}
            </View>
            <Text variant="label" style={styles.text}>
              {t(`common.areas.${area}`)}
            </Text>
            <Amount
              cents={balances[area]}
              variant="heading"
              style={styles.text}
            />
          </Gradient>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  third: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.xl,
  },
  jar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    justifyContent: 'center',
    width: COIN * COINS_ACROSS + 2 * JAR_PADDING + 1,
    height: (COIN * JAR_COINS) / COINS_ACROSS + 2 * JAR_PADDING,
    marginVertical: space.sm,
    padding: JAR_PADDING,
    borderRadius: radius.md,
    backgroundColor: brand.sheen,
  },
  coin: {
    ...circle(COIN),
    borderWidth: 2,
    borderColor: brand.penny.rim,
    backgroundColor: brand.penny.face,
  },
  text: { color: brand.onDeep },
});

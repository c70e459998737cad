import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AreaKind } from '../../domain/money';
import { usePlatform } from '../hooks/usePlatform';
import { areaLooks } from '../theme/areas';
import { brand } from '../theme/brand';
import { circle, radius, space } from '../theme/scales';
import { Amount } from './Amount';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  area: AreaKind;
  cents: number;
  /** The balance includes a change that the server hasn't confirmed yet. */
  pending?: boolean;
  /** One line across the screen, in place of a square. */
  wide?: boolean;
}

export function AreaTile({ area, cents, pending, wide }: Props) {
  const { t } = useTranslation();
  const { Gradient } = usePlatform();
  const { gradient, icon } = areaLooks[area];
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.areaBalance', { area, balanceCents: cents })}
      aria-busy={pending}
      style={!wide && styles.third}
    >
      <Gradient colors={gradient} style={[styles.tile, wide && styles.wide]}>
        <Row gap="xs" justify="space-between" style={!wide && styles.top}>
          <View style={styles.icon}>
            <Icon name={icon} color={brand.onDeep} />
          </View>
          {pending && (
            <Icon name="progress-clock" size={18} color={brand.onDeep} />
          )}
        </Row>
        <Text variant="label" style={[styles.text, wide && styles.wideName]}>
          {t(`common.areas.${area}`)}
        </Text>
        <Amount cents={cents} variant="title" style={styles.text} />
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  third: { flex: 1 },
  tile: { flexGrow: 1, padding: space.md, borderRadius: radius.xl },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingRight: space.lg,
  },
  wideName: { flexGrow: 1 },
  top: { marginBottom: space.md },
  icon: { ...circle(40), backgroundColor: brand.sheen },
  text: { color: brand.onDeep },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SpendCard } from '../../../domain/records/card';
import { Icon } from '../../components/Icon';
import { PennyMark } from '../../components/PennyMark';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Shown } from '../../hooks/useLive';
import { usePlatform } from '../../hooks/usePlatform';
import { areaLooks } from '../../theme/areas';
import { brand } from '../../theme/brand';
import { circle, radius, space } from '../../theme/scales';
import { CardStatusTag } from './CardStatusTag';

interface Props {
  card: Shown<SpendCard>;
  name: string;
}

/** The card wears Spend's colours while it can pay, so a child who can't read yet can tell. */
export function CardFace({ card, name }: Props) {
  const { t } = useTranslation();
  const { Gradient } = usePlatform();
  const { status, last4 } = card;
  const frozen = status === 'frozen';
  const idle = frozen ? brand.ice : brand.slate;
  const label = [
    t('card.title'),
    last4 && t('card.ending', { last4 }),
    t(`card.status.${status}`),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={label.filter(Boolean).join(', ')}
      aria-busy={card.pending}
      style={styles.frame}
    >
      <Gradient
        colors={status === 'active' ? areaLooks.spend.gradient : idle}
        style={styles.face}
      >
        <View style={styles.emblem}>
          <Icon
            name={frozen ? 'snowflake' : areaLooks.spend.icon}
            size={104}
            color={brand.sheen}
          />
        </View>
        <Row wrap justify="space-between">
          <Row gap="sm">
            <PennyMark size={36} />
            <Text variant="heading" style={styles.text}>
              {t('common.appName')}
            </Text>
          </Row>
          <CardStatusTag card={card} />
        </Row>
        <View style={styles.chip} />
        <View>
          <Text variant="title" style={[styles.text, styles.number]}>
            {t('card.masked', { last4: last4 ?? '' })}
          </Text>
          <Text variant="strong" style={styles.text}>
            {name}
          </Text>
        </View>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  face: {
    minHeight: 208,
    gap: space.md,
    justifyContent: 'space-between',
    padding: space.xl,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  emblem: {
    ...circle(176),
    position: 'absolute',
    right: -28,
    bottom: -36,
    backgroundColor: brand.sheen,
  },
  chip: {
    width: 44,
    height: 32,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: brand.penny.rim,
    backgroundColor: brand.penny.face,
  },
  text: { color: brand.onDeep },
  number: { letterSpacing: 2 },
});

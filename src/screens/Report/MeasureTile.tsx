import { useTranslation } from 'react-i18next';
import type { Measure } from '../../../domain/report';
import { Amount } from '../../components/Amount';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { areaLooks } from '../../theme/areas';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/scales';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';

export const measureLooks: Record<Measure, { icon: IconName; tone: Tone }> = {
  earned: { icon: 'cash-plus', tone: 'primary' },
  saved: areaLooks.save,
  given: areaLooks.share,
  spent: areaLooks.spend,
};

interface Props {
  measure: Measure;
  cents: number;
  chosen: boolean;
  onPress(): void;
}

/** A total over the report's weeks. Choosing it shows its chart. */
export function MeasureTile({ measure, cents, chosen, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = measureLooks[measure];
  const { ink, tint } = useAppTheme().tones[tone];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.tile,
        chosen && { borderColor: ink, backgroundColor: tint },
      ]}
    >
      <Row gap="xs">
        <Icon name={icon} tone={tone} size={18} />
        <Text variant="label" tone={tone}>
          {t(`report.measures.${measure}.name`)}
        </Text>
      </Row>
      <Amount cents={cents} variant="title" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));

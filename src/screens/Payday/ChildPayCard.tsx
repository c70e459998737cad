import { useTranslation } from 'react-i18next';
import { AREA_KINDS } from '../../../domain/money';
import { valueOf } from '../../../domain/chores/tally';
import type { PaydayLine } from '../../../domain/records/payday';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChildAvatar, useChildTone } from '../../components/ChildAvatar';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { TitleLine } from '../../components/TitleLine';
import { useChildName } from '../../hooks/useFamily';
import { areaLooks } from '../../theme/areas';

interface Props {
  line: PaydayLine;
  onOpenSlip?(): void;
}

/** One child's part of a payday: where it comes from, and how it is split. */
export function ChildPayCard({ line, onOpenSlip }: Props) {
  const { t } = useTranslation();
  const { childId, waiting } = line;
  const name = useChildName(childId);
  const tone = useChildTone(childId);
  const row = (label: string, cents: number) => (
    <DetailRow label={label} value={<Amount cents={cents} />} />
  );
  return (
    <Card variant="edged" tone={tone} accessibilityLabel={name}>
      <Row>
        <ChildAvatar id={childId} name={name} />
        <Stack grow>
          <TitleLine title={name}>
            <Amount cents={line.totalCents} variant="heading" />
          </TitleLine>
        </Stack>
      </Row>
      <Stack gap="xs">
        {row(
          t('payday.line.chores', { count: line.chores.length }),
          line.choreCents,
        )}
        {row(t('payday.line.allowance'), line.allowanceCents)}
        {row(t('payday.line.bonuses'), line.bonusCents)}
        {line.interestOn.basisPoints > 0 &&
          row(t('payday.interest.title'), line.interestCents)}
      </Stack>
      <Divider />
      <Row wrap gap="xs">
        {AREA_KINDS.map(area => (
          <Tag
            key={area}
            tone={areaLooks[area].tone}
            label={t('common.areaBalance', {
              area,
              balanceCents: line.parts[area],
            })}
          />
        ))}
      </Row>
      {waiting.length > 0 && (
        <Text variant="small" muted>
          {t('payday.line.leftOut', {
            count: waiting.length,
            totalCents: valueOf(waiting),
          })}
        </Text>
      )}
      {onOpenSlip && (
        <Button
          variant="secondary"
          compact
          icon="receipt-text"
          label={t('payday.line.slip')}
          onPress={onOpenSlip}
        />
      )}
    </Card>
  );
}

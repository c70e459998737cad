import { useTranslation } from 'react-i18next';
import { sumCents } from '../../../domain/money';
import type { Payday } from '../../../domain/records/payday';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFamily } from '../../hooks/useFamily';
import { RebuildButton } from './RebuildButton';
import { useEstimate } from './useEstimate';

/** Offers to rebuild a pending payday with the chores and bonuses that came after its build. */
export function LateEarnings({ payday }: { payday: Payday }) {
  const { t } = useTranslation();
  const friday = useFamily().nextBuild;
  const lines = useEstimate(payday.weekEnding).data ?? [];
  const lateCents = sumCents(
    lines.map(line => line.choreCents + line.bonusCents),
  );
  return lateCents === 0 ? null : (
    <Stack gap="sm">
      <Text variant="small" muted>
        {t('payday.rebuild.late', { lateCents, friday })}
      </Text>
      <RebuildButton
        payday={payday}
        variant="secondary"
        compact
        label={t('payday.rebuild.addLate', { lateCents })}
      />
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/days';
import { totalOf } from '../../../domain/payday/lines';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { NoChildren } from '../../components/NoChildren';
import { Stack } from '../../components/Stack';
import { useFamily } from '../../hooks/useFamily';
import { ChildPayCard } from './ChildPayCard';
import { useEstimate } from './useEstimate';

export function EstimatedPayday() {
  const { t } = useTranslation();
  const { nextBuild: friday, textTime } = useFamily();
  return (
    <Loaded live={useEstimate(friday)}>
      {lines =>
        lines.length === 0 ? (
          <NoChildren hint={t('payday.estimate.noChild')} />
        ) : (
          <Stack>
            <HeroBalance
              label={t('payday.estimate.label', { friday })}
              cents={totalOf(lines)}
              hint={t('payday.estimate.hint', {
                thursday: addDays(friday, -1),
                textTime,
              })}
            />
            {lines.map(line => (
              <ChildPayCard key={line.id} line={line} />
            ))}
          </Stack>
        )
      }
    </Loaded>
  );
}

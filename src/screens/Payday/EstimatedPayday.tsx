import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/days';
import { totalOf } from '../../../domain/payday/lines';
import { EmptyState } from '../../components/EmptyState';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { Stack } from '../../components/Stack';
import { useFamily } from '../../hooks/useFamily';
import { ChildPayCard } from './ChildPayCard';
import { useEstimate } from './useEstimate';

export function EstimatedPayday() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextBuild: friday, textTime } = useFamily();
  return (
    <Loaded live={useEstimate(friday)}>
      {lines =>
        lines.length === 0 ? (
          <EmptyState
            icon="cash-multiple"
            title={t('payday.estimate.emptyTitle')}
            hint={t('payday.estimate.emptyHint')}
            action={{
              label: t('payday.addChild'),
              onPress: () => navigation.navigate('ChildForm', {}),
            }}
          />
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

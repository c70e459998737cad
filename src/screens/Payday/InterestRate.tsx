import { useTranslation } from 'react-i18next';
import { MAX_INTEREST_BASIS_POINTS } from '../../../domain/payday/interest';
import { Children, type Child } from '../../../domain/records/family';
import { ChipGroup } from '../../components/ChipGroup';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCall } from '../../hooks/useCall';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { expectChange } from '../../store/expectChange';

const BASIS_POINTS = [0, 50, 100, 200, MAX_INTEREST_BASIS_POINTS];

export function InterestRate({ child }: { child: Child }) {
  const { t } = useTranslation();
  const setInterest = useCall('setInterest');
  const offline = useOfflineReason();
  const title = t('payday.interest.rate');
  const choose = (basisPoints: number) =>
    setInterest.run(
      { childId: child.id, basisPoints },
      {
        expect: [
          expectChange(Children, child, { interestBasisPoints: basisPoints }),
        ],
      },
    );
  return (
    <Section
      title={title}
      hint={t('payday.interest.rateHint', { name: child.displayName })}
    >
      <ChipGroup
        label={title}
        value={child.interestBasisPoints}
        onChange={choose}
        options={BASIS_POINTS.map(value => ({
          value,
          label: value
            ? t('payday.interest.percent', { percent: value / 100 })
            : t('payday.interest.off'),
          disabled: Boolean(offline),
        }))}
      />
      {offline && (
        <Text variant="caption" muted>
          {offline}
        </Text>
      )}
      <ErrorBanner text={setInterest.error} />
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { useFunds } from '../../hooks/useBalances';

export function FundsHero({ hint }: { hint: string }) {
  const { t } = useTranslation();
  return (
    <Loaded live={useFunds()} rows={1}>
      {({ balanceCents }) => (
        <HeroBalance
          label={t('money.familyBalance')}
          cents={balanceCents}
          hint={hint}
        />
      )}
    </Loaded>
  );
}

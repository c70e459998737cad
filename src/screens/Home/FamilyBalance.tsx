import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { useFunds } from '../../hooks/useBalances';
import { useOnline } from '../../hooks/useOnline';
import { FundingForecast } from '../Payday/FundingForecast';

export function FamilyBalance() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const fundButton = (
    <Button
      disabled={!online}
      icon="plus"
      label={t('home.balance.fund')}
      onPress={() => navigation.navigate('Fund', {})}
    />
  );
  return (
    <Loaded live={useFunds()} rows={1}>
      {({ balanceCents, owedCents }) => (
        <HeroBalance
          label={t('home.balance.label')}
          cents={balanceCents}
          action={fundButton}
          hint={online ? undefined : t('common.offline.moneyDisabled')}
        >
          {owedCents > 0 && (
            <Banner
              variant="warn"
              text={t('home.balance.owed', { owedCents })}
            />
          )}
          <FundingForecast />
        </HeroBalance>
      )}
    </Loaded>
  );
}

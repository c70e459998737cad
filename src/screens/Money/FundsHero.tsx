import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { Stack } from '../../components/Stack';
import { useFunds } from '../../hooks/useBalances';

interface Props {
  hint: string;
  /** Offered while there is money. */
  action: ButtonProps;
}

export function FundsHero({ hint, action }: Props) {
  const { t } = useTranslation();
  return (
    <Loaded live={useFunds()} rows={1}>
      {({ balanceCents }) => (
        <Stack gap="sm">
          <HeroBalance
            label={t('money.familyBalance')}
            cents={balanceCents}
            hint={hint}
          />
          {balanceCents > 0 && (
            <Button compact variant="secondary" icon="bank-minus" {...action} />
          )}
        </Stack>
      )}
    </Loaded>
  );
}

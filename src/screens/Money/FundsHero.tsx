import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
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
        <HeroBalance
          label={t('money.familyBalance')}
          cents={balanceCents}
          hint={hint}
        >
          {balanceCents > 0 && (
            <Row>
              <Button
                compact
                flush
                variant="quiet"
                icon="bank-minus"
                {...action}
              />
            </Row>
          )}
        </HeroBalance>
      )}
    </Loaded>
  );
}

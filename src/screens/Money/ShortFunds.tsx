import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { topUpFor } from '../../../domain/payday/funding';
import type { FamilyFunds } from '../../../domain/records/ledger';
import { Banner } from '../../components/Banner';

interface Props {
  funds: FamilyFunds;
  needCents: number;
}

/** Shows nothing while the family balance covers `needCents`. */
export function ShortFunds({ funds, needCents }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amountCents = topUpFor(needCents, funds);
  return amountCents > 0 ? (
    <Banner
      variant="warn"
      text={t('common.refusals.insufficientFamily', {
        shortCents: needCents - funds.balanceCents,
      })}
      action={{
        label: t('money.bonus.fundNow'),
        onPress: () => navigation.navigate('Fund', { amountCents }),
      }}
    />
  ) : null;
}

import { useTranslation } from 'react-i18next';
import type { Payday } from '../../../domain/records/payday';
import type { ButtonProps } from '../../components/Button';
import { MoneyButton } from '../../components/MoneyButton';
import { useMoneyCall } from '../../hooks/useCall';

interface Props extends Omit<ButtonProps, 'onPress'> {
  payday: Payday;
}

export function RebuildButton({ payday, ...button }: Props) {
  const { t } = useTranslation();
  const { run, renew, busy, checking, error } = useMoneyCall('rebuildPayday');
  const summary = t('payday.rebuild.summary', { friday: payday.weekEnding });
  return (
    <MoneyButton
      {...button}
      error={error}
      busy={busy}
      checking={checking}
      onPress={() => run({ paydayId: payday.id }, { summary }).then(renew)}
    />
  );
}

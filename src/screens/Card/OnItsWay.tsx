import { useTranslation } from 'react-i18next';
import type { SpendCard } from '../../../domain/records/card';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Stack } from '../../components/Stack';
import { useCall } from '../../hooks/useCall';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';

export function OnItsWay({ card }: { card: SpendCard }) {
  const { t } = useTranslation();
  const { role } = useSession();
  const activate = useCall('activateCard');
  const offline = useOfflineReason();
  const unmade = card.last4 ? undefined : t('card.refusals.cardNotIssued');
  return (
    <Stack>
      <Banner icon="truck-delivery" text={t(`card.onItsWay.${role}`)} />
      <ErrorBanner text={activate.error} />
      {role === 'parent' && (
        <Button
          icon="credit-card-check"
          label={t('card.onItsWay.activate')}
          busy={activate.busy}
          disabledReason={offline ?? unmade}
          onPress={() => activate.run({ cardId: card.id })}
        />
      )}
    </Stack>
  );
}

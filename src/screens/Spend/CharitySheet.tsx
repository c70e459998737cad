import { useTranslation } from 'react-i18next';
import type { Charity } from '../../../domain/catalogs';
import { useSession } from '../../hooks/useSession';
import { AskSheet } from '../Requests/AskSheet';
import { useAreaMeans } from '../Requests/useAreaMeans';

interface Props {
  charity: Charity;
  onClose(): void;
}

export function CharitySheet({ charity, onClose }: Props) {
  const { t } = useTranslation();
  const { userId: childId } = useSession();
  return (
    <AskSheet
      title={t('spend.kinds.donation', { name: charity.name })}
      intro={charity.about}
      means={useAreaMeans(childId, 'share')}
      label={amountCents => t('spend.donate.ask', { amountCents })}
      call="requestDonation"
      input={amountCents => ({ childId, charityId: charity.id, amountCents })}
      onClose={onClose}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { timeOf, type ActivityEvent } from '../../../domain/activity/paging';
import { paydayOf } from '../../../domain/chores/states';
import { AREA_KINDS } from '../../../domain/money';
import { areaChangesOf, familyChangeOf } from '../../../domain/activity/effect';
import type { ChoreInstance } from '../../../domain/records/chores';
import type { Transaction } from '../../../domain/records/ledger';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../hooks/useFamily';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useIsParent } from '../../hooks/useSession';
import { formatDay } from '../../i18n/dates';
import { TakeBackBonus } from '../Money/TakeBackBonus';
import { EventSummary } from './EventSummary';

function ChoreDetails({ chore }: { chore: ChoreInstance }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const { nextBuild } = useFamily();
  const { submittedBy, decidedBy, decidedAt, status } = chore;
  const details = [
    ['due', formatDay(chore.dueDate)],
    ['tickedBy', submittedBy?.name],
    ['decided', decidedBy && decidedAt && formatInstant(decidedAt)],
    ['payday', status === 'approved' && formatDay(paydayOf(chore, nextBuild))],
  ] as const;
  return details.map(([name, value]) =>
    value ? (
      <DetailRow
        key={name}
        label={t(`activity.details.${name}`)}
        value={value}
      />
    ) : null,
  );
}

function TransactionDetails({
  transaction,
  onClose,
}: {
  transaction: Transaction;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const { type, childId, externalRef } = transaction;
  const areas = areaChangesOf(transaction);
  const changes = [
    ...AREA_KINDS.map(kind => ({
      label: t(`common.areas.${kind}`),
      cents: areas[kind],
    })),
    {
      label: t('money.familyBalance'),
      cents: isParent ? familyChangeOf(transaction) : 0,
    },
  ].filter(({ cents }) => cents !== 0);
  return (
    <>
      {changes.map(({ label, cents }) => (
        <DetailRow
          key={label}
          label={label}
          value={<Amount cents={cents} signed />}
        />
      ))}
      {type === 'bonus' && isParent && (
        <TakeBackBonus bonusId={transaction.id} onDone={onClose} />
      )}
      {type === 'payday' && childId && externalRef && (
        <Button
          variant="secondary"
          icon="receipt-text"
          label={t('activity.details.paySlip')}
          onPress={() => {
            onClose();
            navigation.navigate('PaySlip', { childId, paydayId: externalRef });
          }}
        />
      )}
    </>
  );
}

interface Props {
  event: ActivityEvent;
  whose?: string;
  onClose(): void;
}

export function EventSheet({ event, whose, onClose }: Props) {
  const { t } = useTranslation();
  const when = useFormatInstant()(timeOf(event));
  return (
    <Sheet visible title={t('activity.details.title')} onClose={onClose}>
      <EventSummary event={event} whose={whose} when={when} />
      <Divider />
      {'legs' in event ? (
        <TransactionDetails transaction={event} onClose={onClose} />
      ) : (
        <ChoreDetails chore={event} />
      )}
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { moveAmount } from '../../../domain/calls/money';
import { typedAmount } from '../../../domain/fields';
import type { Cents } from '../../../domain/money';
import { moveNeedsApproval, type Move } from '../../../domain/moves';
import { Balances } from '../../components/Balances';
import { Banner } from '../../components/Banner';
import { ForChild, type ChildFormProps } from '../../components/ForChild';
import { AmountField } from '../../components/form/AmountField';
import { MoneyButton } from '../../components/MoneyButton';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAreas } from '../../hooks/useBalances';
import { useMoneyCall } from '../../hooks/useCall';
import { useFamily } from '../../hooks/useFamily';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { coveredBy } from './coveredBy';
import { expectAreas } from './expectAreas';
import { MovePicker } from './MovePicker';
import { typedCents } from './typedCents';

const USUAL_CENTS = [100, 200, 500];

/** The usual amounts that a balance covers, and then all of it. */
const picksUpTo = (balanceCents: number) =>
  uniq([...USUAL_CENTS, balanceCents]).filter(
    pick => pick > 0 && pick <= balanceCents,
  );

function MoveForm({ title, child, picker }: ChildFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areas = useAreas(child.id).data;
  const call = useMoneyCall('moveMoney');
  const [move, setMove] = useState<Move>({ from: 'spend', to: 'save' });
  const [done, setDone] = useState<{
    childId: string;
    text: string;
    asked: boolean;
  }>();
  useAnnouncement(done?.text);
  const { from, to } = move;
  const asking = moveNeedsApproval(useFamily(), useSession().role, from);
  const job = asking ? 'ask' : 'move';
  const form = useSchemaForm(
    z.object({
      amountCents: typedAmount(coveredBy(areas?.[from], moveAmount)),
    }),
    { amountCents: '' },
  );
  const typed = typedCents(form.watch('amountCents'));

  function send({ amountCents }: { amountCents: Cents }) {
    const changes = asking ? {} : { [from]: -amountCents, [to]: amountCents };
    setDone(undefined);
    return call.run(
      { childId: child.id, ...move, amountCents },
      {
        summary: t('money.move.summary', { ...move, amountCents }),
        expect: areas && expectAreas(areas, changes),
      },
    );
  }

  const myRequests = {
    label: t('money.move.myRequests'),
    onPress: () => navigation.navigate('MyRequests'),
  };
  const footer = (
    <MoneyButton
      busy={call.busy}
      checking={call.checking}
      error={form.error}
      label={t(`money.move.${job}${typed ? '' : 'Blank'}`, {
        amountCents: typed,
        to,
      })}
      onPress={form.submit(send, ({ requestId }, { amountCents }) => {
        call.renew();
        form.reset();
        const asked = requestId !== null;
        const text = t(`money.move.${asked ? 'ask' : 'move'}Done`, {
          amountCents,
          to,
        });
        setDone({ childId: child.id, text, asked });
      })}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      {picker}
      <Balances childId={child.id} />
      {done?.childId === child.id && (
        <Banner
          variant="success"
          text={done.text}
          action={done.asked ? myRequests : undefined}
        />
      )}
      <MovePicker move={move} onChange={setMove} />
      <AmountField
        control={form.control}
        name="amountCents"
        label={t('money.amount')}
        hint={asking ? t('money.move.needsApproval') : undefined}
        quickPicks={picksUpTo(areas?.[from].balanceCents ?? 0)}
      />
    </Screen>
  );
}

export default function MoveMoneyScreen({ route }: ScreenProps<'MoveMoney'>) {
  const { t } = useTranslation();
  return (
    <ForChild
      title={t('money.move.title')}
      childId={route.params.childId}
      Form={MoveForm}
    />
  );
}

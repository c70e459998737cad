import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { activeChores } from '../../../domain/queries/chores';
import type { Chore } from '../../../domain/records/chores';
import { Banner } from '../../components/Banner';
import { CallButton } from '../../components/CallButton';
import { EmptyState } from '../../components/EmptyState';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { Loaded } from '../../components/Loaded';
import { NoChildren } from '../../components/NoChildren';
import { Screen } from '../../components/Screen';
import { useCall, useOperationId } from '../../hooks/useCall';
import { useToday } from '../../hooks/useClock';
import { useChildren } from '../../hooks/useFamily';
import { useFinish } from '../../hooks/useFinish';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { ChoreFields } from './ChoreFields';
import {
  blankChore,
  choreSchema,
  typedChore,
  type CheckedChore,
  type TypedChore,
} from './choreSchema';
import { DeleteChore } from './DeleteChore';

function ChoreForm({ initial, chore }: { initial: TypedChore; chore?: Chore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finish = useFinish();
  const operationId = useOperationId();
  const create = useCall('createChore');
  const edit = useCall('editChore');
  const { control, submit, error, formState } = useSchemaForm(
    choreSchema,
    initial,
  );
  const [deleted, setDeleted] = useState(false);
  useEffect(() => {
    if (deleted && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [deleted, navigation]);

  const send = (values: CheckedChore) =>
    chore
      ? edit.run({ ...values, choreId: chore.id })
      : create.run({ ...values, operationId });
  const footer = (
    <CallButton
      label={t('chores.form.save')}
      busy={create.busy || edit.busy}
      error={error}
      fieldErrors={formState.errors}
      onPress={submit<unknown>(send, (_, { title }) =>
        finish(t('chores.form.saved', { title })),
      )}
    />
  );
  return (
    <Screen
      title={t(chore ? 'chores.form.edit' : 'chores.form.new')}
      actions={
        chore && (
          <DeleteChore chore={chore} onDeleted={() => setDeleted(true)} />
        )
      }
      footer={footer}
    >
      {chore && <Banner text={t('chores.form.editHint')} />}
      <ChoreFields control={control} />
      {!deleted && <DiscardGuard control={control} />}
    </Screen>
  );
}

function NewChore({ childId }: { childId?: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const children = useChildren();
  if (!children.data?.length) {
    return (
      <Screen title={t('chores.form.new')}>
        <Loaded live={children}>
          {() => <NoChildren hint={t('chores.noChild')} />}
        </Loaded>
      </Screen>
    );
  }
  const ids = children.data.map(({ id }) => id);
  const chosen = ids.filter(id => id === childId || ids.length === 1);
  return <ChoreForm initial={blankChore(today, chosen)} />;
}

function EditChore({ choreId }: { choreId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const chores = useLive(activeChores());
  const found = chores.data?.find(({ id }) => id === choreId);
  // The form outlasts its chore, so that a deletion takes nothing from under the parent's hands.
  const [chore, setChore] = useState(found);
  if (found && !chore) {
    setChore(found);
  }
  return chore ? (
    <ChoreForm chore={chore} initial={typedChore(today, chore)} />
  ) : (
    <Screen title={t('chores.form.edit')}>
      <Loaded live={chores}>
        {() => <EmptyState icon="broom" title={t('chores.form.gone')} />}
      </Loaded>
    </Screen>
  );
}

export default function ChoreFormScreen({ route }: ScreenProps<'ChoreForm'>) {
  const { choreId, childId } = route.params;
  return choreId ? (
    <EditChore choreId={choreId} />
  ) : (
    <NewChore childId={childId} />
  );
}

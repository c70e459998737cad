import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { activeChores } from '../../../domain/queries/chores';
import type { Chore } from '../../../domain/records/chores';
import type { Child } from '../../../domain/records/family';
import { Button } from '../../components/Button';
import { ChildPicker } from '../../components/ChildPicker';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { NoChildren } from '../../components/NoChildren';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useChildren } from '../../hooks/useFamily';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/types';
import { AssignedChores } from './AssignedChores';
import { SuggestedChores } from './SuggestedChores';

/** It opens on the suggestions for a child without chores, and stays there as they are added. */
function Library({ child, all }: { child: Child; all: Chore[] }) {
  const { t } = useTranslation();
  const name = child.displayName;
  const chores = all.filter(({ childIds }) => childIds.includes(child.id));
  const total = chores.length;
  const [suggesting, setSuggesting] = useState(total === 0);
  const assigned =
    total > 0 ? (
      <AssignedChores name={name} chores={chores} />
    ) : (
      <EmptyState
        icon="broom"
        title={t('chores.library.empty.title', { name })}
        hint={t('chores.library.empty.hint')}
        action={{
          label: t('chores.library.empty.action'),
          onPress: () => setSuggesting(true),
        }}
      />
    );
  return (
    <>
      <Segmented<boolean>
        label={t('chores.title')}
        options={[
          { value: false, label: t('chores.library.assigned', { total }) },
          { value: true, label: t('chores.library.suggestions') },
        ]}
        value={suggesting}
        onChange={setSuggesting}
      />
      {suggesting ? (
        <SuggestedChores child={child} chores={chores} />
      ) : (
        assigned
      )}
    </>
  );
}

/** Both the parent's Chores tab, which has no params, and one child's library. */
export default function ChoresScreen({
  route,
  navigation,
}: ScreenProps<'ChoreLibrary'>) {
  const { t } = useTranslation();
  const children = useChildren();
  const chores = useLive(activeChores());
  const [chosenId, setChosenId] = useState(route.params?.childId);
  const child =
    children.data?.find(({ id }) => id === chosenId) ?? children.data?.[0];
  if (!child) {
    return (
      <Screen title={t('chores.title')}>
        <Loaded live={children}>
          {() => <NoChildren hint={t('chores.noChild')} />}
        </Loaded>
      </Screen>
    );
  }
  const params = { childId: child.id };
  const actions = (
    <>
      <IconButton
        icon="bag-suitcase-outline"
        label={t('chores.away.title')}
        onPress={() => navigation.navigate('AwayDays', params)}
      />
      <HeaderButton
        icon="plus"
        label={t('chores.form.new')}
        onPress={() => navigation.navigate('ChoreForm', params)}
      />
    </>
  );
  const done = route.name === 'ChoreLibrary' && (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );
  return (
    <Screen title={t('chores.title')} actions={actions} footer={done}>
      <ChildPicker value={child.id} onChange={setChosenId} />
      <Loaded live={chores}>
        {all => <Library key={child.id} child={child} all={all} />}
      </Loaded>
    </Screen>
  );
}

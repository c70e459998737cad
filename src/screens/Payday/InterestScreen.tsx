import { useTranslation } from 'react-i18next';
import { ChildPicker } from '../../components/ChildPicker';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useChild, useChildren } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { InterestRate } from './InterestRate';
import { SaveGrowth } from './SaveGrowth';

function ForParent({ route, navigation }: ScreenProps<'Interest'>) {
  const { t } = useTranslation();
  return (
    <Loaded live={useChildren()}>
      {children => {
        const child =
          children.find(({ id }) => id === route.params.childId) ?? children[0];
        return child ? (
          <>
            <ChildPicker
              value={child.id}
              onChange={childId => navigation.setParams({ childId })}
            />
            <InterestRate key={child.id} child={child} />
            <SaveGrowth child={child} />
          </>
        ) : (
          <EmptyState
            icon="sprout"
            tone="emerald"
            title={t('payday.interest.emptyTitle')}
            hint={t('payday.interest.emptyHint')}
            action={{
              label: t('payday.addChild'),
              onPress: () => navigation.navigate('ChildForm', {}),
            }}
          />
        );
      }}
    </Loaded>
  );
}

function ForChild({ childId }: { childId: string }) {
  return (
    <Loaded live={useChild(childId)}>
      {child => child && <SaveGrowth child={child} />}
    </Loaded>
  );
}

export default function InterestScreen(props: ScreenProps<'Interest'>) {
  const { t } = useTranslation();
  const { childId } = useSession();
  return (
    <Screen title={t('payday.interest.title')}>
      {childId ? <ForChild childId={childId} /> : <ForParent {...props} />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { anyChore, anyPairedDevice } from '../../../domain/queries/firstSteps';
import { ref } from '../../../domain/query';
import { Funds, FUNDS_ID } from '../../../domain/records/ledger';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useChildren } from '../../hooks/useFamily';
import { useLive } from '../../hooks/useLive';
import { useDismissal } from './useDismissal';

const STEPS = [
  { screen: 'ChildForm', icon: 'account-plus' },
  { screen: 'ChoreLibrary', icon: 'broom' },
  { screen: 'PairDevice', icon: 'cellphone-link' },
  { screen: 'Fund', icon: 'bank-plus' },
] as const;

/** Undefined until every step is known to be done or not. */
function useStepsLeft() {
  const proof = {
    ChildForm: useChildren().data,
    ChoreLibrary: useLive(anyChore()).data,
    PairDevice: useLive(anyPairedDevice()).data,
    Fund: useLive(ref(Funds, FUNDS_ID)).data,
  };
  return Object.values(proof).every(Boolean)
    ? STEPS.filter(({ screen }) => proof[screen]?.length === 0)
    : undefined;
}

function Steps({ onOver }: { onOver(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const left = useStepsLeft();
  const finished = left?.length === 0;
  useEffect(() => {
    if (finished) {
      onOver();
    }
  }, [finished, onOver]);
  if (!left || finished) {
    return null;
  }
  const childless = left[0]?.screen === 'ChildForm';
  return (
    <Section
      title={t('home.firstSteps.title')}
      hint={t('home.firstSteps.progress', {
        done: STEPS.length - left.length,
        total: STEPS.length,
      })}
      action={
        childless
          ? undefined
          : { label: t('home.firstSteps.hide'), onPress: onOver }
      }
    >
      <Card variant="list">
        {left.slice(0, childless ? 1 : undefined).map(({ screen, icon }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`home.firstSteps.${screen}.title`)}
            description={t(`home.firstSteps.${screen}.hint`)}
            onPress={() => navigation.navigate(screen, {})}
          />
        ))}
      </Card>
    </Section>
  );
}

/** A new family's way to its first payday. Once finished or hidden, it reads nothing more. */
export function FirstSteps() {
  const { dismissed, dismiss } = useDismissal('firstSteps');
  const childless = useChildren().data?.length === 0;
  return dismissed && !childless ? null : <Steps onOver={dismiss} />;
}

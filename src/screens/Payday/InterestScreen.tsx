import { useTranslation } from 'react-i18next';
import { ForChild, type ChildFormProps } from '../../components/ForChild';
import { Screen } from '../../components/Screen';
import { useIsParent } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { InterestRate } from './InterestRate';
import { SaveGrowth } from './SaveGrowth';

function ChildInterest({ title, child, picker }: ChildFormProps) {
  const isParent = useIsParent();
  return (
    <Screen title={title}>
      {picker}
      {isParent && <InterestRate key={child.id} child={child} />}
      <SaveGrowth child={child} />
    </Screen>
  );
}

export default function InterestScreen({ route }: ScreenProps<'Interest'>) {
  const { t } = useTranslation();
  return (
    <ForChild
      title={t('payday.interest.title')}
      childId={route.params.childId}
      Form={ChildInterest}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ageBandOn } from '../../../domain/chores/ageBand';
import { cents, formatMoney } from '../../../domain/money';
import type { AgeBand, Chore } from '../../../domain/records/chores';
import type { Child } from '../../../domain/records/family';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/form/FieldError';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { useCall, useOperationId } from '../../hooks/useCall';
import { useToday } from '../../hooks/useClock';
import { useOnline } from '../../hooks/useOnline';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { TOUCH_TARGET } from '../../theme/scales';
import { pictureOf } from './choreIcons';
import { describeDays } from './describeDays';
import { StatusMark } from './StatusMark';
import { SUGGESTIONS, type Suggestion } from './suggestions';

interface RowProps {
  suggestion: Suggestion;
  ageBand: AgeBand;
  childId: string;
  assigned: boolean;
}

function SuggestionRow({ suggestion, ageBand, childId, assigned }: RowProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const operationId = useOperationId();
  const { run, error } = useCall('createChore');
  const [added, setAdded] = useState(assigned);
  const [name, icon, value, days] = suggestion;
  const title = t(`chores.suggested.${name}`);

  async function add() {
    setAdded(true);
    const chore = { title, icon, valueCents: cents(value), days, ageBand };
    setAdded((await run({ ...chore, operationId, childIds: [childId] })).ok);
  }

  const control = added ? (
    <Stack
      accessible
      role="img"
      aria-label={t('chores.library.added', { title })}
    >
      <StatusMark status="approved" size={TOUCH_TARGET} />
    </Stack>
  ) : (
    <IconButton
      icon="plus"
      variant="tinted"
      tone="primary"
      label={t('chores.library.add', { title })}
      disabled={!online}
      onPress={add}
    />
  );
  return (
    <ListRow
      {...pictureOf({ icon })}
      title={title}
      description={`${formatMoney(value)} · ${describeDays(days)}`}
      trailing={control}
    >
      <FieldError text={error} />
    </ListRow>
  );
}

interface Props {
  child: Child;
  /** The child's own. */
  chores: Chore[];
}

/** The chores that suit a child's age today. One that is added keeps its place in the list. */
export function SuggestedChores({ child, chores }: Props) {
  const { t } = useTranslation();
  const ageBand = ageBandOn(child.birthDate, useToday());
  const hint = t('chores.library.hint', { name: child.displayName });
  return (
    <Section
      title={t('chores.library.forAges', { ages: ageBand.replace('-', '–') })}
      hint={useOfflineReason() ?? hint}
    >
      <Card variant="list">
        {SUGGESTIONS[ageBand].map(suggestion => {
          const title = t(`chores.suggested.${suggestion[0]}`);
          const assigned = chores.some(chore => chore.title === title);
          return (
            <SuggestionRow
              // A chore that is deleted and added again needs a new operation id.
              key={`${title} ${assigned}`}
              suggestion={suggestion}
              ageBand={ageBand}
              childId={child.id}
              assigned={assigned}
            />
          );
        })}
      </Card>
    </Section>
  );
}

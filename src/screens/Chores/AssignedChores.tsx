import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { mostInWeek } from '../../../domain/chores/tally';
import { formatMoney } from '../../../domain/money';
import type { Chore } from '../../../domain/records/chores';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { pictureOf } from './choreIcons';
import { describeDays } from './describeDays';

function AssignedRow({ chore }: { chore: Chore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, valueCents, days, onceOn, sharing, dueTime, trusted } =
    chore;
  const when = onceOn ? t('chores.onceOn', { onceOn }) : describeDays(days);
  return (
    <ListRow
      {...pictureOf(chore)}
      title={title}
      description={`${formatMoney(valueCents)} · ${when}`}
      onPress={() => navigation.navigate('ChoreForm', { choreId: id })}
    >
      <Row wrap gap="xs">
        {sharing !== 'each' && (
          <Tag tone="indigo" label={t(`chores.sharing.${sharing}.label`)} />
        )}
        {dueTime && <Tag icon="alarm" label={t('chores.dueBy', { dueTime })} />}
        {trusted && <Tag tone="emerald" label={t('chores.form.trusted')} />}
      </Row>
    </ListRow>
  );
}

interface Props {
  name: string;
  chores: Chore[];
}

export function AssignedChores({ name, chores }: Props) {
  const { t } = useTranslation();
  const weekCents = mostInWeek(chores);
  return (
    <Section
      title={t('chores.library.theirs', { name })}
      hint={
        weekCents > 0 ? t('chores.library.worth', { weekCents }) : undefined
      }
    >
      <Card variant="list">
        {sortBy(chores, ['title']).map(chore => (
          <AssignedRow key={chore.id} chore={chore} />
        ))}
      </Card>
    </Section>
  );
}

import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ActivityEvent } from '../../../domain/activity/paging';
import { Amount } from '../../components/Amount';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { TitleLine } from '../../components/TitleLine';
import { space } from '../../theme/scales';
import { choreStory } from './choreStory';
import { transactionStory } from './transactionStory';

export interface EventSummaryProps {
  event: ActivityEvent;
  /** The child's name, in a feed that mixes children. */
  whose?: string;
  when: string;
}

/** The amount shares a line with the title alone, which leaves the notes the row's whole width. */
export function EventSummary({ event, whose, when }: EventSummaryProps) {
  const { t } = useTranslation();
  const { icon, tone, title, by, amount, status, notes } =
    'legs' in event ? transactionStory(event) : choreStory(event);
  const facts = [
    by?.actor.role !== 'child' && whose,
    by && t(`activity.by.${by.did}`, { name: by.actor.name }),
    when,
  ];
  return (
    <Row align="flex-start" style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <Stack grow gap="xxs">
        <TitleLine title={title}>
          {amount.cents !== 0 && <Amount {...amount} />}
        </TitleLine>
        <Text variant="caption" muted>
          {compact(facts).join(' · ')}
        </Text>
        {notes.map(note => (
          <Text key={note} variant="caption">
            {note}
          </Text>
        ))}
        {status && <Tag {...status} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });

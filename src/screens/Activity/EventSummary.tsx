import { compact } from 'es-toolkit';
import type { ActivityEvent } from '../../../domain/activity/paging';
import { Amount } from '../../components/Amount';
import { RowContent } from '../../components/RowContent';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { choreStory } from './choreStory';
import { transactionStory } from './transactionStory';

export interface EventSummaryProps {
  event: ActivityEvent;
  /** The child's name, in a feed that mixes children. */
  whose?: string;
  when?: string;
}

export function EventSummary({ event, whose, when }: EventSummaryProps) {
  const { by, amount, status, notes, ...row } =
    'legs' in event ? transactionStory(event) : choreStory(event);
  return (
    <RowContent
      {...row}
      description={compact([whose, by, when]).join(' · ')}
      trailing={amount.cents !== 0 && <Amount {...amount} />}
    >
      {notes.map(note => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
      {status && <Tag {...status} />}
    </RowContent>
  );
}

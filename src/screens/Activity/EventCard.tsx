import { useState } from 'react';
import { timeOf, type ActivityEvent } from '../../../domain/activity/paging';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { EventSheet } from './EventSheet';
import { EventSummary } from './EventSummary';

/** A few events, for a screen that scrolls as a whole. */
export function EventCard({ events }: { events: readonly ActivityEvent[] }) {
  const formatInstant = useFormatInstant();
  const [openId, setOpenId] = useState<string>();
  const opened = events.find(({ id }) => id === openId);
  return (
    <>
      <Card variant="list">
        {events.map(event => (
          <Touchable key={event.id} onPress={() => setOpenId(event.id)}>
            <EventSummary event={event} when={formatInstant(timeOf(event))} />
          </Touchable>
        ))}
      </Card>
      {opened && (
        <EventSheet event={opened} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}

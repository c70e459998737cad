import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { space } from '../../theme/scales';
import { EventSummary, type EventSummaryProps } from './EventSummary';

interface Props extends EventSummaryProps {
  /** The day, over that day's first row. */
  heading?: string;
  onOpen(eventId: string): void;
}

export const FeedRow = memo(({ heading, onOpen, ...summary }: Props) => (
  <View testID="activity-row" style={styles.row}>
    {heading ? (
      <Text
        variant="strong"
        role="heading"
        aria-level={2}
        style={styles.heading}
      >
        {heading}
      </Text>
    ) : null}
    <Card style={styles.card} onPress={() => onOpen(summary.event.id)}>
      <EventSummary {...summary} />
    </Card>
  </View>
));

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  card: { paddingVertical: 0, paddingHorizontal: space.md },
});

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { valueOf } from '../../../domain/chores/tally';
import type { ChoreInstance } from '../../../domain/records/chores';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChildAvatar } from '../../components/ChildAvatar';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Loaded } from '../../components/Loaded';
import { RowContent } from '../../components/RowContent';
import { Section } from '../../components/Section';
import { useChildren, useFamily } from '../../hooks/useFamily';
import { useHeldRows } from '../../hooks/useHeldRows';
import { useWaitingChores } from '../../hooks/useWaitingChores';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { ApprovalRow } from './ApprovalRow';
import { useDecisions, type Decide } from './useDecisions';
import { WordsSheet } from './WordsSheet';

/** The chores that wait for a parent, by child. It shows nothing when there are none. */
export function ChoreApprovals() {
  const { t } = useTranslation();
  const { nextBuild } = useFamily();
  const children = useChildren().data ?? [];
  const offline = useOfflineReason();
  const live = useWaitingChores();
  const { rows, hold } = useHeldRows(live.data ?? []);
  const { decide, error } = useDecisions();
  const [rejecting, setRejecting] = useState<ChoreInstance>();
  const decideInPlace: Decide = useCallback(
    (instances, status, reason) => {
      hold(...instances.map(instance => ({ ...instance, status })));
      return decide(instances, status, reason);
    },
    [decide, hold],
  );

  if (live.failed || (rows.length === 0 && !rejecting)) {
    return <Loaded live={live} />;
  }
  const waiting = rows.filter(({ status }) => status === 'submitted');
  return (
    <Section
      title={t('chores.title')}
      hint={t('chores.approvals.hint', { payday: nextBuild })}
    >
      <Button
        tone="emerald"
        icon="check-all"
        label={t('chores.approvals.all', { totalCents: valueOf(waiting) })}
        disabled={waiting.length === 0}
        disabledReason={offline}
        onPress={() => decideInPlace(waiting, 'approved')}
      />
      {children.map(({ id, displayName: name }) => {
        const theirs = rows.filter(({ childId }) => childId === id);
        return theirs.length === 0 ? null : (
          <Card key={id} variant="list" accessibilityLabel={name}>
            <RowContent
              title={name}
              leading={<ChildAvatar id={id} name={name} size={38} />}
            />
            {theirs.map(instance => (
              <ApprovalRow
                key={instance.id}
                instance={instance}
                disabled={Boolean(offline)}
                decide={decideInPlace}
                onReject={setRejecting}
              />
            ))}
          </Card>
        );
      })}
      <ErrorBanner text={error} />
      {rejecting && (
        <WordsSheet
          kind="reason"
          title={rejecting.title}
          onSend={reason => decideInPlace([rejecting], 'rejected', reason)}
          onClose={() => setRejecting(undefined)}
        />
      )}
    </Section>
  );
}

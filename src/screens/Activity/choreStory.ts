import { compact } from 'es-toolkit';
import { t } from 'i18next';
import { isDone } from '../../../domain/chores/states';
import type { ChoreInstance } from '../../../domain/records/chores';
import { storedIcon } from '../../components/Icon';
import type { Story } from './story';

const TONES = {
  open: 'neutral',
  submitted: 'amber',
  approved: 'emerald',
  rejected: 'red',
  missed: 'neutral',
} as const;

function whoDid({
  status,
  submittedBy,
  decidedBy,
}: ChoreInstance): Story['by'] {
  if (decidedBy) {
    return {
      actor: decidedBy,
      did: status === 'rejected' ? 'rejected' : 'approved',
    };
  }
  return submittedBy ? { actor: submittedBy, did: 'ticked' } : undefined;
}

export function choreStory(chore: ChoreInstance): Story {
  const { status, note, reason, dueDate } = chore;
  const tone = TONES[status];
  return {
    icon: storedIcon(chore.icon),
    tone,
    title: chore.title,
    by: whoDid(chore),
    // It has no sign, because no money moves until payday.
    amount: { cents: chore.valueCents, muted: true, voided: !isDone(chore) },
    status:
      status === 'submitted' || status === 'missed'
        ? { label: t(`activity.status.${status}`, { dueDate }), tone }
        : undefined,
    notes: compact([
      note && t('activity.quoted', { words: note }),
      reason && t('activity.reason', { words: reason }),
      status === 'approved' && !chore.decidedBy && t('activity.trusted'),
      chore.syncedLate && t('activity.syncedLate', { dueDate }),
    ]),
  };
}

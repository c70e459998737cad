import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Goals, type Goal } from '../../../domain/records/goals';
import type { Outcome } from '../../api/api';
import { useOnline } from '../../hooks/useOnline';
import { useRecords } from '../../hooks/useRecords';
import { describeCause } from '../../i18n/describeCause';

const cause = { code: 'goalNotSaved' };

/** A child's changes to their own goals. */
export function useGoalWrites() {
  const { t } = useTranslation();
  const { saveOwn, removeOwn } = useRecords();
  const online = useOnline();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function outcomeOf(write: Promise<void>): Promise<Outcome<void>> {
    setStatus('busy');
    try {
      const result = await write;
      setStatus('idle');
      return { ok: true, result };
    } catch {
      setStatus('failed');
      return { ok: false, refused: true, cause };
    }
  }

  return {
    busy: status === 'busy',
    error: status === 'failed' ? describeCause(cause) : undefined,
    disabledReason: online ? undefined : t('goals.offline'),
    save: (goal: Goal) => outcomeOf(saveOwn(Goals, goal)),
    remove: (goal: Goal) => outcomeOf(removeOwn(Goals, goal.id)),
  };
}

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { asSeen, type Verdict } from '../../../domain/chores/states';
import { Instances, type ChoreInstance } from '../../../domain/records/chores';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { describeCause } from '../../i18n/describeCause';
import { expectChange } from '../../store/expectChange';
import { optimistically, send } from '../../store/send';

/** Gives the words for what went wrong, if anything did. */
export type Decide = (
  instances: readonly ChoreInstance[],
  verdict: Verdict,
  reason?: string,
) => Promise<string | undefined>;

/** A parent's decisions show at once, and the next need not wait for the last one's answer. */
export function useDecisions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [error, setError] = useState<string>();

  const decide: Decide = useCallback(
    async (instances, verdict, reason = '') => {
      const expectations = instances.map(instance =>
        expectChange(Instances, instance, {
          status: verdict,
          revision: instance.revision + 1,
          reason,
        }),
      );
      const input = { instances: instances.map(asSeen), verdict, reason };
      const outcome = await dispatch(
        optimistically<'decideChores'>(
          expectations,
          send('decideChores', input),
        ),
      );
      const failed = outcome.ok
        ? outcome.result.skipped
        : instances.map(() => outcome);
      const words =
        failed[0] &&
        t('chores.decide.failed', {
          count: failed.length,
          cause: describeCause(failed[0].cause),
        });
      setError(words);
      if (words) {
        // The banner may be a long list away from the row.
        toast.show(words);
      }
      return words;
    },
    [dispatch, t, toast],
  );
  return { decide, error };
}

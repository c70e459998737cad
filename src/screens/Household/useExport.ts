import { useState } from 'react';
import { Refusal } from '../../../domain/refusal';
import { useToday } from '../../hooks/useClock';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch } from '../../hooks/useStore';
import { useIsMounted } from '../../hooks/useWhileMounted';
import { describeCause } from '../../i18n/describeCause';
import type { SharedFile } from '../../services/platform';
import { send } from '../../store/send';
import type { Ask } from './exportFiles';

/** Builds a file and hands it to the share sheet. Leaving the screen stops it. */
export function useExport(build: (ask: Ask) => Promise<SharedFile>) {
  const dispatch = useAppDispatch();
  const { shareFile } = usePlatform();
  const today = useToday();
  const [status, setStatus] = useState<{ busy: boolean; error?: string }>({
    busy: false,
  });
  const isMounted = useIsMounted();

  const ask: Ask = async (name, input) => {
    const outcome = await dispatch(send(name, input));
    if (!outcome.ok) {
      throw new Refusal(outcome.cause);
    }
    if (!isMounted()) {
      throw new Error('The export was abandoned');
    }
    return outcome.result;
  };

  async function start() {
    setStatus({ busy: true });
    try {
      const file = await build(ask);
      await shareFile({ ...file, name: `tidypenny-${today}-${file.name}` });
      setStatus({ busy: false });
    } catch (failure) {
      const cause =
        failure instanceof Refusal ? failure.reason : { code: 'fileNotSaved' };
      setStatus({ busy: false, error: describeCause(cause) });
    }
  }

  return { ...status, start };
}

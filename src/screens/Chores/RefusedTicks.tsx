import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ChoreInstance } from '../../../domain/records/chores';
import { Banner } from '../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeCause } from '../../i18n/describeCause';
import { refusalSeen } from '../../store/ticks';

/** The refusals that have no row among `listed` to show on: their day is over, or their chore is gone. */
export function RefusedTicks({ listed }: { listed: ChoreInstance[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refused = useAppSelector(state => state.ticks).flatMap(
    ({ instance, refusal }) =>
      refusal && !listed.some(({ id }) => id === instance.id)
        ? { ...instance, refusal }
        : [],
  );
  return uniqBy(refused, ({ id }) => id).map(
    ({ id, title, dueDate, refusal }) => (
      <Banner
        key={id}
        variant="warn"
        title={t('chores.onDay', { title, dueDate })}
        text={describeCause(refusal)}
        onDismiss={() => dispatch(refusalSeen(id))}
      />
    ),
  );
}

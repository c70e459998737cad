import { AREA_KINDS, cents, type ByArea } from '../../../domain/money';
import { Areas, type Area } from '../../../domain/records/ledger';
import { expectChange } from '../../store/expectChange';

/** Shows what each area gains or loses at once, until the server confirms or refuses it. */
export const expectAreas = (
  areas: ByArea<Area>,
  changes: Partial<ByArea<number>>,
) =>
  AREA_KINDS.flatMap(kind => {
    const change = changes[kind];
    return change
      ? expectChange(Areas, areas[kind], {
          balanceCents: cents(areas[kind].balanceCents + change),
        })
      : [];
  });

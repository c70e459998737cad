import { mapValues } from 'es-toolkit';
import { AREA_KINDS } from '../../../domain/money';
import { AreaTiles } from '../../components/AreaTiles';
import { Loaded } from '../../components/Loaded';
import { useAreas } from '../../hooks/useBalances';

export function Balances({ childId }: { childId: string }) {
  return (
    <Loaded live={useAreas(childId)} rows={1}>
      {areas => (
        <AreaTiles
          balances={mapValues(areas, area => area.balanceCents)}
          pending={AREA_KINDS.filter(kind => areas[kind].pending)}
        />
      )}
    </Loaded>
  );
}

import { mapValues } from 'es-toolkit';
import { AREA_KINDS } from '../../domain/money';
import { useAreas } from '../hooks/useBalances';
import { AreaTiles } from './AreaTiles';
import { CoinJars } from './CoinJars';
import { Loaded } from './Loaded';

interface Props {
  childId: string;
  pictures?: boolean;
}

export function Balances({ childId, pictures }: Props) {
  const Tiles = pictures ? CoinJars : AreaTiles;
  return (
    <Loaded live={useAreas(childId)} rows={1}>
      {areas => (
        <Tiles
          balances={mapValues(areas, area => area.balanceCents)}
          pending={AREA_KINDS.filter(kind => areas[kind].pending)}
        />
      )}
    </Loaded>
  );
}

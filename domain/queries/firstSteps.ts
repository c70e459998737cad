import { select } from '../query';
import { Chores } from '../records/chores';
import { Devices } from '../records/devices';

export const anyChore = () => select(Chores, { limit: 1 });

export const anyPairedDevice = () =>
  select(Devices, { where: [['kind', '==', 'child']], limit: 1 });

import { select } from '../query';
import { PushAddresses } from '../records/notices';
import { MAX_DEVICES } from './devices';

export const registrationsAt = (address: string) =>
  select(PushAddresses, {
    where: [['address', '==', address]],
    limit: MAX_DEVICES,
  });

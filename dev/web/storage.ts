import type { Storage } from '../../src/services/platform';
import { device } from './page';

const onDevice = (key: string) => `${device}/${key}`;

export const storage: Storage = {
  getItem: async key => localStorage.getItem(onDevice(key)),
  setItem: async (key, value) => localStorage.setItem(onDevice(key), value),
  removeItem: async key => localStorage.removeItem(onDevice(key)),
};

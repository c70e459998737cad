import type { Feature } from '../core/feature';
import { sendToNumber, sendToParent } from './send';

export const texts: Feature = {
  calls: {},
  tasks: [sendToNumber, sendToParent],
};

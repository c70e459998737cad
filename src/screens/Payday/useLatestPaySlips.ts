import { paySlipsOf } from '../../../domain/queries/payday';
import { useLive } from '../../hooks/useLive';

/** This week's and last week's. */
export const useLatestPaySlips = (childId: string) =>
  useLive(paySlipsOf(childId, 2)).data;

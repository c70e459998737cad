import { select } from '../query';
import { Requests } from '../records/requests';
import { MAX_CHILDREN } from './family';

/** For one child, counting those that wait for a parent and those that wait for a provider. */
export const MAX_OPEN_REQUESTS = 20;

/** Oldest first. */
export const pendingRequests = () =>
  select(Requests, {
    where: [['status', '==', 'pending']],
    orderBy: [['createdAt', 'asc']],
    limit: MAX_OPEN_REQUESTS * MAX_CHILDREN,
  });

/** Newest first. A parent's own sales come on top of what the child may ask for. */
export const openRequestsOf = (childId: string) =>
  select(Requests, {
    where: [
      ['childId', '==', childId],
      ['status', 'in', ['pending', 'approved']],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 100,
  });

export const endedRequestsOf = (childId: string) =>
  select(Requests, {
    where: [
      ['childId', '==', childId],
      ['status', 'in', ['rejected', 'fulfilled', 'failed', 'withdrawn']],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 30,
  });

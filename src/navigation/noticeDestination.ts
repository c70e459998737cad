import type { Notice } from '../../domain/notices';
import type { Session } from '../../domain/session';
import type { RootParams } from './types';

type Destination = {
  [Name in keyof RootParams]: undefined extends RootParams[Name]
    ? [Name, RootParams[Name]?]
    : [Name, RootParams[Name]];
}[keyof RootParams];

const PARENT_HOME: Destination = ['ParentTabs', { screen: 'ParentHome' }];

function getParentDestination({
  kind,
  childId,
  subjectId,
  amountCents,
}: Notice): Destination {
  switch (kind) {
    case 'choreSubmitted':
    case 'requestMade':
      return ['ParentTabs', { screen: 'Approvals' }];
    case 'paydayReady':
    case 'paydayHeld':
      return ['PaydayPreview', { paydayId: subjectId }];
    case 'fundsShort':
      return ['Fund', { amountCents }];
    case 'topUpDisputed':
      return ['ParentTabs', { screen: 'Activity' }];
    case 'withdrawalFailed':
      return ['Withdraw'];
    case 'parentSignedIn':
      return ['Devices'];
    case 'cardDeclined':
    case 'cardholderLeft':
      return childId ? ['SpendCard', { childId }] : PARENT_HOME;
    default:
      return childId ? ['ChildDetail', { childId }] : PARENT_HOME;
  }
}

function getChildDestination(
  { kind, subjectId }: Notice,
  childId: string,
): Destination {
  switch (kind) {
    case 'choresApproved':
    case 'choreRejected':
      return ['MyWeek'];
    case 'requestApproved':
    case 'requestRejected':
    case 'requestFulfilled':
    case 'requestFailed':
      return ['MyRequests'];
    case 'paydayPaid':
      return subjectId
        ? ['PaySlip', { childId, paydayId: subjectId }]
        : ['PaySlips', { childId }];
    case 'cardDeclined':
    case 'cardholderLeft':
      return ['SpendCard', { childId }];
    default:
      return ['ChildHome'];
  }
}

/** The screen that a tap on a notice opens, with its params. */
export const getNoticeDestination = (
  notice: Notice,
  { role, userId }: Session,
) =>
  role === 'parent'
    ? getParentDestination(notice)
    : getChildDestination(notice, userId);

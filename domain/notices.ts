export const NOTICE_KINDS = [
  'choreSubmitted',
  'choresApproved',
  'choreRejected',
  'choreDue',
  'requestMade',
  'requestApproved',
  'requestRejected',
  'requestFulfilled',
  'requestFailed',
  'bonusPaid',
  'bonusQueued',
  'bonusTakenBack',
  'paydayReady',
  'paydayHeld',
  'paydayPaid',
  'fundsShort',
  'topUpDisputed',
  'withdrawalFailed',
  'cardDeclined',
  'cardholderLeft',
  'parentSignedIn',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** What a notice is about. The device words it, and knows which screen it opens. */
export interface Notice {
  kind: NoticeKind;
  childId?: string;
  /** The record to open: a payday, a request or a chore instance. */
  subjectId?: string;
  name?: string;
  title?: string;
  amountCents?: number;
  count?: number;
}

/** Siblings share tablets, so a message names the one person who may see it. */
export interface PushMessage extends Notice {
  userId: string;
}

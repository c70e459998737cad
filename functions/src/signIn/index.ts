import type { signInCalls } from '../../../domain/calls/signIn';
import type { Feature } from '../core/feature';
import { changePhone } from './changePhone';
import {
  createRecoveryCode,
  declineRecoveryCode,
  recoverAccount,
} from './recovery';
import { deleteAuthUser } from './revokeAccess';
import { signInChild } from './signInChild';
import { requestCode } from './textedCodes';
import { verifyCode } from './verifyCode';

export const signIn: Feature<typeof signInCalls> = {
  calls: {
    requestCode,
    verifyCode,
    signInChild,
    changePhone,
    createRecoveryCode,
    declineRecoveryCode,
    recoverAccount,
  },
  tasks: [deleteAuthUser],
};

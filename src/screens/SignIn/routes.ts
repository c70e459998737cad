import type { Invitation, Proof } from '../../../domain/calls/signIn';
import type { Routes } from '../../navigation/route';

export type SignInParams = {
  Welcome: undefined;
  /** `recovering` is for a parent who has a new number and a recovery code. */
  ParentPhone: { recovering?: boolean };
  ParentCode: { phone: string; recovering?: boolean };
  FamilySetup: { proof: Proof };
  Invitation: { proof: Proof; invitations: Invitation[] };
  Recover: { proof: Proof; phoneLost?: boolean };
  EnterPairingCode: undefined;
};

export const signInRoutes: Routes<SignInParams> = {
  Welcome: { for: ['guest'], load: () => import('./WelcomeScreen') },
  ParentPhone: { for: ['guest'], load: () => import('./ParentPhoneScreen') },
  ParentCode: { for: ['guest'], load: () => import('./ParentCodeScreen') },
  FamilySetup: { for: ['guest'], load: () => import('./FamilySetupScreen') },
  Invitation: { for: ['guest'], load: () => import('./InvitationScreen') },
  Recover: { for: ['guest'], load: () => import('./RecoverScreen') },
  EnterPairingCode: {
    for: ['guest'],
    load: () => import('./EnterPairingCodeScreen'),
  },
};

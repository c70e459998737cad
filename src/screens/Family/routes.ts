import type { Invitation, Proof } from '../../../domain/calls/signIn';
import type { Routes } from '../../navigation/route';

export type FamilyParams = {
  FamilySetup: { proof: Proof };
  Invitation: { proof: Proof; invitations: Invitation[] };
  ChildForm: { childId?: string };
  Parents: undefined;
};

export const familyRoutes: Routes<FamilyParams> = {
  FamilySetup: { for: ['guest'], load: () => import('./FamilySetupScreen') },
  Invitation: { for: ['guest'], load: () => import('./InvitationScreen') },
  ChildForm: { for: ['parent'], load: () => import('./ChildFormScreen') },
  Parents: { for: ['parent'], load: () => import('./ParentsScreen') },
};

import { GrpcStatus } from 'firebase-admin/firestore';

/** Whether a conditional write failed because its document had changed. */
export const lostRace = ({ code }: { code: GrpcStatus }) =>
  // Reading `GrpcStatus` loads all of gRPC, so it is not done while this module loads.
  [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
  ].includes(code);

import type { Auth } from 'firebase-admin/auth';
import { projectId, urlsFrom } from '../addresses';

/** The Auth emulator voids a user's tokens as it imports them, which would sign every phone out. */
export async function honourKeptSignIns(auth: Auth, port: number) {
  const api = `${urlsFrom(port).auth}/identitytoolkit.googleapis.com/v1`;
  const { users } = await auth.listUsers();
  for (const { uid } of users) {
    await fetch(`${api}/projects/${projectId}/accounts:update`, {
      method: 'POST',
      headers: {
        authorization: 'Bearer owner',
        'content-type': 'application/json',
      },
      body: JSON.stringify({ localId: uid, validSince: '0' }),
    });
  }
}

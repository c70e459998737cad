import type { Device } from '../../../domain/records/devices';

export interface Person {
  id: string;
  displayName: string;
}

/** "Maya, Ben" */
export const usersOf = ({ userIds }: Device, people: Person[] = []) =>
  people
    .filter(({ id }) => userIds.includes(id))
    .map(({ displayName }) => displayName)
    .join(', ');

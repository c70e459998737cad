import * as z from 'zod';

/** The version of everything stored, in Firestore and on the device. */
export const FORMAT_VERSION = 1;

/**
 * Who `firestore.rules` lets read a collection; the rules tests hold the two together.
 * `child` means the parents and the one child whose record it is, `self` only the person whose
 * id it has.
 */
export type Readers = 'family' | 'parents' | 'child' | 'self' | 'server';

export interface Stored {
  id: string;
}

export interface Collection<T extends Stored = Stored> {
  name: string;
  /** Under a family's document, or at the database's root. */
  scope: 'family' | 'root';
  readers: Readers;
  schema: z.ZodType<T>;
}

export type RecordOf<C> = C extends Collection<infer T> ? T : never;

const collectionIn =
  (scope: Collection['scope']) =>
  <Shape extends z.ZodRawShape>(
    name: string,
    readers: Readers,
    shape: Shape,
  ) => ({
    name,
    scope,
    readers,
    schema: z.object({ id: z.string(), ...shape }),
  });

export const familyCollection = collectionIn('family');
export const rootCollection = collectionIn('root');

export const pathOf = ({ name, scope }: Collection, familyId: string) =>
  scope === 'root' ? name : `families/${familyId}/${name}`;

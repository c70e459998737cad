import { ALL_COLLECTIONS } from '../../../domain/allCollections';
import type { RecordsCursor } from '../../../domain/calls/household';
import type { Stored } from '../../../domain/collections';
import { BATCH, recordsAfter } from '../../../domain/queries/household';
import { Charts, Instances } from '../../../domain/records/chores';
import { Families } from '../../../domain/records/family';
import type { Handler } from '../core/feature';

/** Chore history is most of a family's data, and the spreadsheet holds it in a fifth of the room. */
const IN_THE_SPREADSHEET = [Instances.name, Charts.name];

/** Only what the rules let a parent read, so that no secret of the server's can be in it. */
const EXPORTED = ALL_COLLECTIONS.filter(
  ({ name, scope, readers }) =>
    scope === 'family' &&
    readers !== 'server' &&
    !IN_THE_SPREADSHEET.includes(name),
);

export const exportRecords: Handler<'exportRecords'> = {
  async run({ reader, family, actor }, { after }) {
    const page: Record<string, Stored[]> = after
      ? {}
      : { [Families.name]: [family] };
    const next: RecordsCursor = {};
    const wanted = EXPORTED.filter(({ name }) => !after || after[name]);
    const batches = await Promise.all(
      wanted.map(async collection => ({
        ...collection,
        rows: await reader.list(
          recordsAfter(collection, after?.[collection.name]),
        ),
      })),
    );
    for (const { name, readers, rows } of batches) {
      page[name] = rows.filter(
        ({ id }) => readers !== 'self' || id === actor.id,
      );
      const last = rows[BATCH - 1];
      if (last) {
        next[name] = last.id;
      }
    }
    return { page, next: Object.keys(next).length > 0 ? next : null };
  },
};

import type { CallInput, CallName, CallResult } from '../../../domain/calls';
import { FORMAT_VERSION, type Stored } from '../../../domain/collections';

/** Makes one call, and throws if it fails: half an export must never pass for the whole. */
export type Ask = <N extends CallName>(
  name: N,
  input: CallInput<N>,
) => Promise<CallResult<N>>;

async function allPages<Page, Cursor>(
  fetchPage: (
    after: Cursor | null,
  ) => Promise<{ page: Page; next: Cursor | null }>,
  after: Cursor | null = null,
): Promise<Page[]> {
  const { page, next } = await fetchPage(after);
  return next ? [page, ...(await allPages(fetchPage, next))] : [page];
}

export async function activityFile(ask: Ask) {
  const pages = await allPages((after: CallInput<'exportActivity'>['after']) =>
    ask('exportActivity', { after }),
  );
  return { name: 'activity.csv', mimeType: 'text/csv', text: pages.join('') };
}

export async function recordsFile(ask: Ask) {
  const pages = await allPages((after: CallInput<'exportRecords'>['after']) =>
    ask('exportRecords', { after }),
  );
  const records: Record<string, Stored[]> = {};
  for (const [name, rows] of pages.flatMap(page => Object.entries(page))) {
    (records[name] ??= []).push(...rows);
  }
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...records });
  return { name: 'records.json', mimeType: 'application/json', text };
}

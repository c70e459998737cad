import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** The dev clock is real time plus an offset, kept in a file because many processes share it. */
function clockFile() {
  const file = process.env.TIDYPENNY_CLOCK_FILE;
  if (!file) {
    throw new Error('No emulators are running. Use `npm run with`.');
  }
  return file;
}

export const clockOffset = () =>
  existsSync(clockFile()) ? Number(readFileSync(clockFile(), 'utf8')) : 0;

export const now = () => Date.now() + clockOffset();

/** Moves the clock to epoch milliseconds or an ISO instant. It runs on from there. */
export function setClock(to: number | string) {
  const offset = new Date(to).getTime() - Date.now();
  if (Number.isNaN(offset)) {
    throw new Error(`"${to}" is not a time.`);
  }
  // Renamed into place, so that no reader sees half a number.
  const draft = `${clockFile()}.${process.pid}`;
  writeFileSync(draft, String(offset));
  renameSync(draft, clockFile());
}

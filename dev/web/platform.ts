import type { Platform, SharedFile } from '../../src/services/platform';
import { createMemoryPushGateway } from '../push/memoryPushGateway';
import { clock } from './clock';
import { DateInput } from './DateInput';
import { Gradient } from './Gradient';
import { notifier } from './notifier';
import { backend } from './page';
import { storage } from './storage';
import { showToast } from './toast';

function watchNetwork(onChange: (connected: boolean) => void) {
  const watch = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report, { signal: watch.signal });
  window.addEventListener('offline', report, { signal: watch.signal });
  report();
  return () => watch.abort();
}

async function download({ name, mimeType, text }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

export const browserPlatform: Platform = {
  clock,
  storage,
  watchNetwork,
  push: createMemoryPushGateway(backend, storage),
  notifier,
  reportCrash: error => window.reportError(error),
  deviceName: 'Browser',
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  async openUrl(url) {
    window.open(url);
  },
  copy: text => navigator.clipboard.writeText(text),
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Ready to share', 'The message is on the clipboard.');
  },
  shareFile: download,
  Gradient,
  DateInput,
};

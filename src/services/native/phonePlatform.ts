// The default store, unlike a named one, keeps itself out of iCloud backups.
import storage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Dimensions, Linking, Platform as System } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import type { Platform } from '../platform';
import { clock } from './clock';
import { reportCrash } from './crashReports';
import { DateInput } from './DateInput';
import { Gradient } from './Gradient';
import { watchNetwork } from './network';
import { createNotifier } from './notifier';
import { shareFile, shareText } from './share';

/** The width from which Android itself treats a screen as a tablet's. */
const TABLET_WIDTH = 600;

function deviceName() {
  if (System.OS === 'ios') {
    return System.isPad ? 'iPad' : 'iPhone';
  }
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_WIDTH
    ? 'Android tablet'
    : 'Android phone';
}

export const createPhonePlatform = (): Platform => ({
  clock,
  storage,
  watchNetwork,
  notifier: createNotifier(storage, reportCrash),
  reportCrash,
  deviceName: deviceName(),
  timeZone: getTimeZone,
  openUrl: url => Linking.openURL(url),
  copy: text => Clipboard.setString(text),
  shareText,
  shareFile,
  Gradient,
  DateInput,
});

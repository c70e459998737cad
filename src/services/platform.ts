import type { ComponentType, PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PushMessage } from '../../domain/notices';
import type { PushGateway } from './pushGateway';

type Stop = () => void;

export interface Clock {
  now(): number;
  /** Calls back often enough to keep a countdown in minutes right. */
  watch(onTick: () => void): Stop;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocalNotice {
  id: string;
  title: string;
  body: string;
  message: PushMessage;
}

export interface Notifier {
  /** Asks the first time; after that it reports the standing answer. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  show(notice: LocalNotice): Promise<void>;
  /** Replaces every reminder that has not fired yet. */
  setReminders(reminders: (LocalNotice & { at: number })[]): Promise<void>;
  onOpen(handler: (message: PushMessage) => void): Stop;
}

export type GradientProps = PropsWithChildren<{
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
}>;

/** The platform's own picker. A day is `YYYY-MM-DD`, a time `HH:MM`, and nothing chosen is ''. */
export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  min?: string;
  max?: string;
  onChange(value: string): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** The device, as an entry point hands it to the app. */
export interface Platform {
  clock: Clock;
  storage: Storage;
  watchNetwork(onChange: (connected: boolean) => void): Stop;
  push?: PushGateway;
  notifier: Notifier;
  reportCrash(error: unknown): void;
  /** Such as "iPhone" or "Android tablet", for the family's list of devices. */
  deviceName: string;
  timeZone(): string;
  openUrl(url: string): Promise<void>;
  copy(text: string): void;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  Gradient: ComponentType<GradientProps>;
  DateInput: ComponentType<DateInputProps>;
}

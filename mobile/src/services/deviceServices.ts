import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { View } from 'react-native';
import type { Billing } from './billing';
import type { CrashReports } from './crashReports';
import type { ImagePicker } from './imagePicker';

export type Unsubscribe = () => void;

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, and again on each change. */
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type HapticEffect = 'selection' | 'impact' | 'removal' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

/** Each function resolves when the user cancels. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Shares a picture of `view`, with `text` as its caption. */
  shareView(view: View, text: string): Promise<void>;
  /** Shares `content`, serialized as JSON. `fileName` includes the extension and no path separator. */
  shareJsonFile(fileName: string, content: unknown): Promise<void>;
}

export interface Permissions {
  /** The system asks the user only the first time. */
  requestNotifications(): Promise<void>;
}

export interface Links {
  /** Calls `listener` with the `rafters://` link that launched the app, if any, and with each later one. */
  watchLinks(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens the system browser. iOS resolves with the return link. Android resolves with null, and delivers it to `watchLinks`. */
  openSignInPage(url: string): Promise<string | null>;
}

/** Everything that the app needs from the phone. The entry point passes it to `App`. */
export interface DeviceServices {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkStatus;
  haptics: Haptics;
  sharing: Sharing;
  imagePicker: ImagePicker;
  permissions: Permissions;
  links: Links;
  billing: Billing;
  crashReports: CrashReports;
}

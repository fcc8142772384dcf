import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { DeviceServices } from '../deviceServices';
import { nativeBilling } from './billing';
import { getSentryDsn } from './buildSettings';
import { startCrashReports } from './crashReports';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './imagePicker';
import { nativeLinks } from './links';
import { nativePermissions } from './permissions';
import { nativeSharing } from './sharing';
import { keychainTokenStorage } from './tokenStorage';

export function createNativeServices(): DeviceServices {
  // NetInfo's reachability check calls a third-party address, and the app needs only the connection state.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    crashReports: startCrashReports(getSentryDsn()),
    storage: createAsyncStorage('rafters'),
    tokenStorage: keychainTokenStorage,
    network: {
      watchConnection: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    },
    haptics: nativeHaptics,
    sharing: nativeSharing,
    imagePicker: nativeImagePicker,
    permissions: nativePermissions,
    links: nativeLinks,
    billing: nativeBilling,
  };
}

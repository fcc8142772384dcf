import { Platform } from 'react-native';

// Babel replaces these variables with their values at build time.
declare const process: { env: { RAFTERS_API_URL?: string } };

/** The Android emulator reaches its host's loopback at 10.0.2.2. */
const LOCAL_API_URL = Platform.select({ android: 'http://10.0.2.2:3000', default: 'http://127.0.0.1:3000' });

export function getApiUrl(): string {
  return process.env.RAFTERS_API_URL ?? LOCAL_API_URL;
}

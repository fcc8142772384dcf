import { Platform } from 'react-native';

// Babel replaces these variables with their values at build time.
declare const process: { env: { RAFTERS_API_URL?: string; RAFTERS_SENTRY_DSN?: string } };

/** The Android emulator reaches its host's loopback at 10.0.2.2. */
const LOCAL_API_URL = Platform.select({ android: 'http://10.0.2.2:3000', default: 'http://127.0.0.1:3000' });

/** Only a debug build uses the default, because metro.config.js refuses a release bundle without an HTTPS address. */
export function getApiUrl(): string {
  return (process.env.RAFTERS_API_URL || LOCAL_API_URL).replace(/\/+$/, '');
}

export function getSentryDsn(): string | undefined {
  return process.env.RAFTERS_SENTRY_DSN;
}

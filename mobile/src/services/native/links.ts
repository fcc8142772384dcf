import { noop } from 'es-toolkit';
import { Linking } from 'react-native';
import type { Links } from '../deviceServices';
import NativeSignInBrowserIOS from './specs/NativeSignInBrowserIOS';

export const nativeLinks: Links = {
  watchLinks(listener) {
    Linking.getInitialURL().then(url => url && listener(url), noop);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  async openSignInPage(url) {
    if (NativeSignInBrowserIOS) return (await NativeSignInBrowserIOS.openSession(url)) ?? null;
    await Linking.openURL(url);
    return null;
  },
};

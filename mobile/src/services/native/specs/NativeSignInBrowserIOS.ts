import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `ASWebAuthenticationSession`. App Review rejects an app that switches to Safari for sign-in. */
export interface Spec extends TurboModule {
  /** Resolves with the `rafters://` link that ends the session, or with no value if the user closes it. */
  openSession(url: string): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('NativeSignInBrowserIOS');

import type { Links } from '../../mobile/src/services/deviceServices';

/** Records the pages that the app opens, and delivers `rafters://` links to it as Android does. */
export function createTestLinks() {
  const listeners = new Set<(url: string) => void>();
  const state = {
    openedUrls: [] as string[],
    /** The link that starts the next launch. */
    launchUrl: null as string | null,
    deliverLink: (url: string) => listeners.forEach(listener => listener(url)),
  };

  const links: Links = {
    watchLinks(listener) {
      listeners.add(listener);
      if (state.launchUrl) listener(state.launchUrl);
      return () => listeners.delete(listener);
    },
    openUrl: async url => void state.openedUrls.push(url),
    async openSignInPage(url) {
      state.openedUrls.push(url);
      return null;
    },
  };
  return Object.assign(state, links);
}

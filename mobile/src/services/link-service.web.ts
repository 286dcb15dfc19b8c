import type { LinkService } from './link-service-type';

export function createLinkService(): LinkService {
  return {
    async openUrl(url) {
      if (url.startsWith('tel:')) {
        window.location.assign(url);
        return true;
      }
      // With the `noopener` feature the result is always null, which would hide a blocked pop-up.
      const openedWindow = window.open(url, '_blank');
      if (openedWindow) openedWindow.opener = null;
      return openedWindow !== null;
    },
    async sharePath(title, path) {
      const url = `${window.location.origin}${path}`;
      try {
        if (typeof navigator.share === 'function') {
          await navigator.share({ title, url });
          return 'shared';
        }
        await navigator.clipboard.writeText(url);
        return 'copied';
      } catch (error) {
        const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
        return wasDismissed ? 'shared' : 'failed';
      }
    },
  };
}

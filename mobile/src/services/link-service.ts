import { Linking, Share } from 'react-native';
import type { LinkService } from './link-service-type';

export function createLinkService(apiUrl: string): LinkService {
  return {
    openUrl: (url) =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
    sharePath: (title, path) =>
      Share.share({ title, message: `${title}\n${apiUrl}${path}` }).then(
        () => 'shared',
        () => 'failed',
      ),
  };
}

import { Linking } from 'react-native';

import type { Logger } from '@app/services/logger';
import type { LinkService } from '@app/services/system';

import oncePerLaunch from '../oncePerLaunch';

export default function createLinks(log: Logger): LinkService {
  return {
    takeLaunchUrl: oncePerLaunch(() => Linking.getInitialURL(), log),
    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    async open(url) {
      await Linking.openURL(url);
    },
  };
}

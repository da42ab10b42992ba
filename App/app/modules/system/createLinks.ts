import { Linking } from 'react-native';

import type { LinkService } from '@app/services/system';

import oncePerLaunch from '../oncePerLaunch';

export default function createLinks(): LinkService {
  return {
    takeLaunchUrl: oncePerLaunch(
      async () => (await Linking.getInitialURL()) ?? null,
    ),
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

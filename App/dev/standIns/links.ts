import { createEmitter } from '@app/services/subscription';
import type { LinkService } from '@app/services/system';

import type { Print } from './output';

export type Links = { service: LinkService; deliver(url: string): void };

export function createLinks(isAppOpen: () => boolean, print: Print): Links {
  const arrived = createEmitter<string>();
  let launchUrl: string | null = null;

  return {
    service: {
      async takeLaunchUrl() {
        const url = launchUrl;
        launchUrl = null;
        return url;
      },
      onUrl: arrived.subscribe,
      open: async url => print(`Opened: ${url}`),
    },
    deliver(url) {
      if (isAppOpen()) arrived.emit(url);
      else launchUrl = url;
    },
  };
}

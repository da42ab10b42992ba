import { createEmitter } from '@app/services/subscription';
import type { LinkService } from '@app/services/system';

import type { Print } from './output';

export type Links = { service: LinkService; deliver(url: string): void };

/** A link launches the app unless the app already listens for links. */
export function createLinks(print: Print): Links {
  const arrived = createEmitter<string>();
  let isListening = false;
  let launchUrl: string | null = null;

  return {
    service: {
      async takeLaunchUrl() {
        const url = launchUrl;
        launchUrl = null;
        return url;
      },
      onUrl(listener) {
        isListening = true;
        return arrived.subscribe(listener);
      },
      open: async url => print(`Opened: ${url}`),
    },
    deliver(url) {
      if (isListening) arrived.emit(url);
      else launchUrl = url;
    },
  };
}

import type { MicrophoneService } from '@app/services/audio';

import type { Print } from './output';
import type { Switches } from './switches';

export function createMicrophone(
  switches: Switches,
  print: Print,
): MicrophoneService {
  return {
    isAllowed: async () => !switches.get().microphoneDenied,
    request: async () => !switches.get().microphoneDenied,
    openSettings: async () => print('Opened: microphone settings'),
  };
}

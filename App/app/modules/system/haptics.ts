import {
  type HapticFeedbackTypes,
  trigger,
} from 'react-native-haptic-feedback';

import type { Cue, HapticsService } from '@app/services/audio';

const FEEDBACK: Record<Cue, keyof typeof HapticFeedbackTypes> = {
  found: 'impactMedium',
  started: 'impactHeavy',
  stopped: 'rigid',
  saved: 'notificationSuccess',
  failed: 'notificationError',
};

const haptics: HapticsService = {
  // A user who cannot see the screen needs these in silent mode too.
  trigger: cue => trigger(FEEDBACK[cue], { ignoreAndroidSystemSettings: true }),
};

export default haptics;

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { KeepAwakeService } from '@app/services/system';

/** The library does not count its callers, so one `false` ends every earlier `true`. */
const keepAwake: KeepAwakeService = {
  set: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
};

export default keepAwake;

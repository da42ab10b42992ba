import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { KeepAwakeService } from '@app/services/system';

/** One switch for the whole app: the library does not count its callers. */
const keepAwake: KeepAwakeService = {
  set: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
};

export default keepAwake;

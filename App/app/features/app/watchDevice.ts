import type { AppThunk } from '@app/redux/store';
import onAppResume from '@app/utils/onAppResume';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { appResumed, networkChanged } from './slice';

/** Follows the network, and the user's leaving and returning. */
export default function watchDevice(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { lifecycle, network, speaker }) => {
    /** Android takes no audio focus, so a memo would play on over a call. */
    function pauseSound(): void {
      if (speaker.getSound()) speaker.pause();
      // Stopping also keeps a response that is still on its way from playing.
      else speaker.stop();
    }

    dispatch(networkChanged(network.isOnline()));
    return combineUnsubscribes(
      network.onOnlineChange(isOnline => dispatch(networkChanged(isOnline))),
      onAppResume(lifecycle, () => dispatch(appResumed())),
      lifecycle.onChange(appState => {
        if (appState === 'background') pauseSound();
      }),
    );
  };
}

import './frame.css';

import { type ReactElement, StrictMode } from 'react';

import App from '@app/App';

import icon from '../../../assets/icon.svg';
import { openApp, phone } from '../phone';
import { display, PHONE_ID, previewSwitches, switches } from '../state';
import useObservableState from '../useObservableState';
import AlertDialog from './AlertDialog';
import Keyboard from './Keyboard';
import { SCREEN_SIZES } from './screen';
import SystemScanSheet from './SystemScanSheet';

export default function PhoneFrame(): ReactElement {
  const { isAppOpen, launchCount, alerts, scanPrompt } =
    useObservableState(display);
  const { screenSize, showsKeyboard } = useObservableState(previewSwitches);
  const { offline } = useObservableState(switches);
  const [alert] = alerts;

  return (
    <main
      aria-label="Phone"
      className={`phone ${screenSize}`}
      style={SCREEN_SIZES[screenSize]}
    >
      <div className="status-bar" aria-hidden>
        <span>Phone {PHONE_ID}</span>
        <span>{offline ? 'Flight mode' : 'Wi-Fi'}</span>
      </div>
      {isAppOpen ? (
        <div className="app" inert={alert !== undefined || scanPrompt !== null}>
          <StrictMode key={launchCount}>
            <App services={phone.services} />
          </StrictMode>
        </div>
      ) : (
        <div className="home-screen">
          <button onClick={openApp}>
            <img src={icon} alt="" />
            Open Tapeko
          </button>
          <p>The app is closed. A held tag can launch it.</p>
        </div>
      )}
      {showsKeyboard && <Keyboard />}
      {scanPrompt !== null && <SystemScanSheet prompt={scanPrompt} />}
      {alert && <AlertDialog alert={alert} />}
    </main>
  );
}

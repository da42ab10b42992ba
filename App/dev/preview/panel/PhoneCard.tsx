import type { ReactElement } from 'react';

import type { PhoneSwitches } from '@dev/standIns/switches';

import addSampleMemos from '../addSampleMemos';
import { closeApp, openApp, reinstallApp } from '../phone';
import { display, previewSwitches, switches } from '../state';
import useObservableState from '../useObservableState';
import Choice from './Choice';
import OpenLinkForm from './OpenLinkForm';
import PanelCard from './PanelCard';
import Toggle from './Toggle';

export default function PhoneCard(): ReactElement {
  const current = useObservableState(switches);
  const preview = useObservableState(previewSwitches);
  const { isAppOpen } = useObservableState(display);

  function changeReading(reading: PhoneSwitches['reading']): void {
    closeApp();
    switches.set({ reading });
    if (isAppOpen) openApp();
  }

  return (
    <PanelCard title="This phone">
      <Choice
        label="Reads tags like"
        options={{ always: 'Android', systemSheet: 'iPhone' }}
        value={current.reading}
        onChange={changeReading}
      />
      <Choice
        label="NFC"
        options={{ on: 'On', off: 'Off', absent: 'Absent' }}
        value={current.nfc}
        onChange={nfc => switches.set({ nfc })}
      />
      <Choice
        label="Entitlement state"
        options={{
          none: 'None',
          trial: 'Trial',
          yearly: 'Yearly',
          lifetime: 'Lifetime',
          expired: 'Expired',
        }}
        value={current.entitlement}
        onChange={entitlement => switches.set({ entitlement })}
      />
      <Choice
        label="Text size"
        options={{ normal: '100%', double: '200%' }}
        value={preview.textSize}
        onChange={textSize => previewSwitches.set({ textSize })}
      />
      <Choice
        label="Screen"
        options={{ regular: '390×844', small: '320×568' }}
        value={preview.screenSize}
        onChange={screenSize => previewSwitches.set({ screenSize })}
      />
      <Toggle
        label="Show a keyboard"
        isOn={preview.showsKeyboard}
        onChange={showsKeyboard => previewSwitches.set({ showsKeyboard })}
      />
      <Toggle
        label="Record a spoken sample"
        isOn={preview.recordsSample}
        onChange={recordsSample => previewSwitches.set({ recordsSample })}
      />
      <div className="buttons">
        <button disabled={!isAppOpen} onClick={closeApp}>
          Close the app
        </button>
        <button onClick={reinstallApp}>Reinstall</button>
      </div>
      <button disabled={!isAppOpen} onClick={addSampleMemos}>
        Add sample memos
      </button>
      <OpenLinkForm />
    </PanelCard>
  );
}

import type { ReactElement } from 'react';

import { lastSent, picker } from '../browser/dialogUser';
import { openLink } from '../phone';
import useSwitchboard from '../useSwitchboard';
import Card from './Card';
import Toggle from './Toggle';

export default function SentCard(): ReactElement | null {
  const { link, fileName } = useSwitchboard(lastSent);
  const { takesSentFile } = useSwitchboard(picker);
  if (!link && !fileName) return null;

  return (
    <Card title="Last sent from any phone">
      {link && (
        <div className="row">
          <small>{link}</small>
          <button onClick={() => openLink(link)}>Open link</button>
        </div>
      )}
      {fileName && (
        <Toggle
          label={`Pick ${fileName} when the app next asks for a file`}
          isOn={takesSentFile}
          onChange={isOn => picker.set({ takesSentFile: isOn })}
        />
      )}
    </Card>
  );
}

import { type ReactElement, type SyntheticEvent, useState } from 'react';

import { tagFromHex } from '@dev/standIns/tags';

import { addTag } from '../tagShelf';

export default function TagFromBytesForm(): ReactElement {
  const [hex, setHex] = useState('');
  const [fault, setFault] = useState<string | null>(null);

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    try {
      addTag(tagFromHex(hex));
      setHex('');
      setFault(null);
    } catch (error) {
      setFault((error as Error).message);
    }
  }

  return (
    <form onSubmit={submit}>
      <label htmlFor="ndef-hex">NDEF hex</label>
      <div className="row">
        <input
          id="ndef-hex"
          type="text"
          required
          placeholder="D1 01 05 54 …"
          spellCheck={false}
          aria-invalid={fault !== null}
          value={hex}
          onChange={event => setHex(event.target.value)}
        />
        <button>New tag from bytes</button>
      </div>
      {fault && <p role="alert">{fault}</p>}
    </form>
  );
}

import { type ReactElement, type SyntheticEvent, useState } from 'react';

import { tagFromHex } from '@dev/standIns/tags';

import { addTag } from '../savedTags';

export default function TagFromBytesForm(): ReactElement {
  const [hex, setHex] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    try {
      addTag(tagFromHex(hex));
      setHex('');
      setProblem(null);
    } catch (error) {
      setProblem((error as Error).message);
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
          aria-invalid={problem !== null}
          value={hex}
          onChange={event => setHex(event.target.value)}
        />
        <button>New tag from bytes</button>
      </div>
      {problem && <p role="alert">{problem}</p>}
    </form>
  );
}

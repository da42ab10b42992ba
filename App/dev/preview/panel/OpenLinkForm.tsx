import { type ReactElement, type SyntheticEvent, useState } from 'react';

import { openLink } from '../phone';

export default function OpenLinkForm(): ReactElement {
  const [url, setUrl] = useState('');

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    openLink(url);
    setUrl('');
  }

  return (
    <form onSubmit={submit}>
      <label htmlFor="link-to-open">Link from a message</label>
      <div className="row">
        <input
          id="link-to-open"
          type="url"
          required
          placeholder="https://…"
          value={url}
          onChange={event => setUrl(event.target.value)}
        />
        <button>Open on this phone</button>
      </div>
    </form>
  );
}

import type { ReactElement } from 'react';

type Props = { label: string; isOn: boolean; onChange(isOn: boolean): void };

export default function Toggle({ label, isOn, onChange }: Props): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

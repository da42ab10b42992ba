import { type ReactElement, useId } from 'react';

type Props<Value extends string> = {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
};

export default function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const id = useId();

  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
}

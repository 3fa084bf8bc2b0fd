import type { ReactElement } from 'react';

interface OptionSelectProps<Value extends string> {
  label: string;
  /** Labels by value. The first is selected initially. */
  options: Partial<Record<Value, string>>;
  onSelect: (value: Value) => void;
}

export function OptionSelect<Value extends string>(props: OptionSelectProps<Value>): ReactElement {
  return (
    <label>
      {props.label}
      <select onChange={event => props.onSelect(event.target.value as Value)}>
        {Object.entries<string | undefined>(props.options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

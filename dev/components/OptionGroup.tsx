import type { ReactElement } from "react";

type Props<Value extends string> = {
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionGroup<Value extends string>({
  labels,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <div className="button-row">
      {(Object.keys(labels) as Value[]).map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {labels[option]}
        </button>
      ))}
    </div>
  );
}

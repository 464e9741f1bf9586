import type { ReactElement, ReactNode } from 'react';

interface SwitchProps {
  label: string;
  hint?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Switch({ label, hint, on, onChange }: SwitchProps): ReactElement {
  return (
    <label className="switch-row">
      <span className="lines">
        <strong>{label}</strong>
        {hint && <span className="hint">{hint}</span>}
      </span>
      <input type="checkbox" role="switch" checked={on} onChange={() => onChange(!on)} />
    </label>
  );
}

/** A sound level, from 0 to 1. */
export function Meter({ label, level }: { label: string; level: number }): ReactElement {
  const percent = Math.round(level * 100);
  return (
    <span className="meter" role="meter" aria-label={label} aria-valuenow={percent}>
      <span style={{ width: `${percent}%` }} />
    </span>
  );
}

export function Field({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <label className="field">
      <span className="label">{label}</span>
      <span className="input-box">{children}</span>
    </label>
  );
}

import { IconCheck, IconCopy } from '@tabler/icons-react';
import { useId, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';

interface CopyFieldProps {
  label: string;
  value: string;
  hint?: string;
}

/** A value that the administrator takes elsewhere: a password, an address, a snippet. */
export function CopyField({ label, value, hint }: CopyFieldProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const labelId = useId();
  const text = useRef<HTMLElement>(null);
  const [outcome, setOutcome] = useState<'copied' | 'copyByHand' | null>(null);

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(value);
      setOutcome('copied');
    } catch {
      getSelection()?.selectAllChildren(text.current!);
      setOutcome('copyByHand');
    }
  }

  return (
    <div className="field" role="group" aria-labelledby={labelId}>
      <div className="row spread">
        <span id={labelId} className="label">
          {label}
        </span>
        <span className="hint" aria-live="polite">
          {outcome && t(outcome)}
        </span>
      </div>
      <div className="copy-box">
        <code ref={text}>{value}</code>
        <IconButton
          icon={outcome === 'copied' ? IconCheck : IconCopy}
          label={t('copy', { name: label })}
          onClick={() => void copy()}
          onBlur={() => setOutcome(null)}
        />
      </div>
      {hint && <p className="hint">{hint}</p>}
    </div>
  );
}

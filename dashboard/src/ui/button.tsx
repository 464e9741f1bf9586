import { IconLoader2, type TablerIcon } from '@tabler/icons-react';
import type { ComponentProps, ReactElement } from 'react';

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  label: string;
  icon?: TablerIcon;
  variant?: 'primary' | 'danger' | 'outline' | 'ghost';
  busy?: boolean;
}

function Glyph({ icon: Icon, busy }: Pick<ButtonProps, 'icon' | 'busy'>): ReactElement | null {
  if (busy) return <IconLoader2 aria-hidden size={20} className="spin" />;
  return Icon ? <Icon aria-hidden size={20} /> : null;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  busy,
  onClick,
  ...rest
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={`button ${variant}`}
      // A disabled button would drop the keyboard's focus.
      aria-disabled={busy}
      onClick={busy ? undefined : onClick}
      {...rest}
    >
      <Glyph icon={icon} busy={busy} />
      {label}
    </button>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'ghost',
  busy,
  ...rest
}: ButtonProps & { icon: TablerIcon }): ReactElement {
  return (
    <button
      type="button"
      className={`button square ${variant}`}
      aria-label={label}
      title={label}
      {...rest}
    >
      <Glyph icon={icon} busy={busy} />
    </button>
  );
}

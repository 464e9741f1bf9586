import {
  IconAlertCircle,
  IconAlertTriangle,
  IconCircleCheck,
  IconInfoCircle,
} from '@tabler/icons-react';
import type { ReactElement, ReactNode } from 'react';
import type { Accent } from '@/constants/colors';

const GLYPHS = {
  primary: IconCircleCheck,
  danger: IconAlertCircle,
  warning: IconAlertTriangle,
  info: IconInfoCircle,
};

interface BannerProps {
  accent: Accent;
  text: string;
  action?: ReactNode;
}

export function Banner({ accent, text, action }: BannerProps): ReactElement {
  const Glyph = GLYPHS[accent];
  return (
    <div
      className="banner"
      role={accent === 'danger' ? 'alert' : 'status'}
      style={{ color: `var(--${accent})`, background: `var(--${accent}-tint)` }}
    >
      <Glyph aria-hidden size={20} />
      <p>{text}</p>
      {action}
    </div>
  );
}

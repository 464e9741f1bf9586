import type { ReactElement } from 'react';
import { fills } from '@/constants/colors';
import { LOGO } from '@/constants/logo';

export function Wordmark(): ReactElement {
  return (
    <div className="wordmark">
      <svg aria-hidden viewBox={LOGO.viewBox}>
        <rect width="100%" height="100%" rx={LOGO.corner} fill={fills.primary} />
        <path d={LOGO.receiver} transform={LOGO.tilt} fill="currentColor" />
        <circle {...LOGO.ring} fill="none" stroke="currentColor" />
      </svg>
      Offhook
    </div>
  );
}

import type { ReactElement } from 'react';
import { fills, type Fill } from '@/constants/colors';

export function Badge({ label, fill }: { label: string; fill: Fill }): ReactElement {
  return (
    <span className="badge" style={{ background: fills[fill] }}>
      {label}
    </span>
  );
}

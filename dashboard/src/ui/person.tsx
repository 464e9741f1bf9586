import type { ReactElement, ReactNode } from 'react';
import { fills } from '@/constants/colors';
import { avatarFill, initialsOf } from '@/utils/initials';

interface PersonProps {
  displayName: string;
  login: string;
  children?: ReactNode;
}

export function Person({ displayName, login, children }: PersonProps): ReactElement {
  return (
    <div className="person">
      <span aria-hidden className="disc" style={{ background: fills[avatarFill(displayName)] }}>
        {initialsOf(displayName)}
      </span>
      <div>
        <strong>{displayName}</strong>
        <p className="hint">{login}</p>
        {children}
      </div>
    </div>
  );
}

import type { TablerIcon } from '@tabler/icons-react';
import type { ReactElement, ReactNode } from 'react';
import { fills, type Fill } from '@/constants/colors';

interface NoticeProps {
  icon: TablerIcon;
  fill: Fill;
  title: string;
  text: ReactNode;
  onTap?: () => void;
  /** Its buttons. */
  children?: ReactNode;
}

/** One notification. */
export function Notice({
  icon: Icon,
  fill,
  title,
  text,
  onTap,
  children,
}: NoticeProps): ReactElement {
  const Body = onTap ? 'button' : 'div';
  return (
    <article className="notice" aria-label={title}>
      <Body className="notice-body" onClick={onTap}>
        <span className="disc" style={{ background: fills[fill] }}>
          <Icon aria-hidden size={20} />
        </span>
        <span className="lines">
          <strong>{title}</strong>
          <span className="hint">{text}</span>
        </span>
      </Body>
      {children && <div className="notice-buttons">{children}</div>}
    </article>
  );
}

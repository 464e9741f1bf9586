import type { TablerIcon } from '@tabler/icons-react';
import { useId, type ReactElement, type ReactNode } from 'react';
import { fills, type Fill } from '@/constants/colors';

interface CardProps {
  title: string;
  icon: TablerIcon;
  fill?: Fill;
  description?: string;
  /** Sits opposite the title: a badge or a button. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Card({
  title,
  icon: Icon,
  fill = 'primary',
  description,
  aside,
  children,
}: CardProps): ReactElement {
  const titleId = useId();
  return (
    <section className="card padded stack" aria-labelledby={titleId}>
      <header className="card-header">
        <span className="disc" style={{ background: fills[fill] }}>
          <Icon aria-hidden size={20} />
        </span>
        <h2 id={titleId}>{title}</h2>
        {aside}
        {description && <p className="hint">{description}</p>}
      </header>
      {children}
    </section>
  );
}

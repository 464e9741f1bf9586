import type { ReactElement, ReactNode } from 'react';

interface PageProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  /** For tables. Other pages keep to a width that is easy to read. */
  wide?: boolean;
  children?: ReactNode;
}

export function Page({ title, description, actions, wide, children }: PageProps): ReactElement {
  return (
    <div className={wide ? 'page wide stack' : 'page stack'}>
      <title>{`${title} · Offhook`}</title>
      <header className="page-header">
        <div>
          <h1>{title}</h1>
          {description && <p className="hint">{description}</p>}
        </div>
        {actions && <div className="actions">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

import { IconAlertCircle, IconWifiOff, type TablerIcon } from '@tabler/icons-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '@/api-client/refusal-error';
import { Banner } from './banner';
import { Button } from './button';

interface EmptyStateProps {
  icon: TablerIcon;
  title: string;
  hint: string;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, hint, action }: EmptyStateProps): ReactElement {
  return (
    <div className="empty">
      <Icon aria-hidden size={48} stroke={1.5} />
      <h2>{title}</h2>
      <p className="hint">{hint}</p>
      {action}
    </div>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the answer or a way to try again. An answer stays through a later failure. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const { t } = useTranslation();
  const retry = (
    <Button
      variant="outline"
      label={t('retry')}
      busy={query.isFetching}
      onClick={() => query.refetch()}
    />
  );

  if (query.data !== undefined) {
    return (
      <>
        {!!query.error && <Banner accent="warning" text={t('stale')} action={retry} />}
        {children(query.data)}
      </>
    );
  }
  if (query.error) {
    const offline = reasonOf(query.error) === 'offline';
    return (
      <div className="card" role="alert">
        <EmptyState
          icon={offline ? IconWifiOff : IconAlertCircle}
          title={t(offline ? 'offline' : 'loadFailed')}
          hint={t('loadFailedHint')}
          action={retry}
        />
      </div>
    );
  }
  return (
    <div className="card padded stack skeleton" role="progressbar" aria-label={t('loading')}>
      {[40, 90, 75, 85, 60].map((width) => (
        <span key={width} style={{ width: `${width}%` }} />
      ))}
    </div>
  );
}

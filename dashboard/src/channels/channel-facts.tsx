import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelHealth } from '@schemas/actions/channels';
import { useDates } from '@/hooks/use-dates';

type ChannelFactsProps = ChannelHealth & { label: string; value: string };

export function ChannelFacts({
  label,
  value,
  lastMessageAt,
  lastProblem,
}: ChannelFactsProps): ReactElement {
  const { t } = useTranslation('channels');
  const dates = useDates();

  return (
    <dl className="columns facts">
      <div>
        <dt className="hint">{label}</dt>
        <dd>{value}</dd>
      </div>
      <div>
        <dt className="hint">{t('lastMessage')}</dt>
        <dd>{lastMessageAt ? dates.dateAndTime(lastMessageAt) : t('noMessage')}</dd>
      </div>
      <div style={{ gridColumn: lastProblem ? '1 / -1' : 'auto' }}>
        <dt className="hint">{t('lastError')}</dt>
        {lastProblem ? (
          <dd>
            <p className="error">{t(`problems.${lastProblem.kind}`)}</p>
            <p className="hint">
              {[dates.dateAndTime(lastProblem.at), lastProblem.detail].filter(Boolean).join(' · ')}
            </p>
          </dd>
        ) : (
          <dd>{t('noError')}</dd>
        )}
      </div>
    </dl>
  );
}

import { IconDownload, IconFileSpreadsheet } from '@tabler/icons-react';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDashboard } from '../lib/context';
import { mayLeave, useLeaveQuestion } from '../lib/leaving';
import { useReasonText } from '../lib/reason-text';
import { Badge, Banner, Button, Card } from '../ui';
import type { ChosenFile } from './choose-file';
import { download, loginsFile } from './downloads';

export function ImportProgress({
  name,
  sheet,
  run,
  onRestart,
}: ChosenFile & { onRestart: () => void }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { auth } = useDashboard();
  const queries = useQueryClient();
  const reasonText = useReasonText();
  const { phase, answered, created, faults, failure } = useStore(run.store);
  const [downloaded, setDownloaded] = useState(0);
  useLeaveQuestion(
    phase === 'running' || phase === 'stopped' || downloaded < created.length
      ? t('import.leave')
      : null,
  );

  const total = run.plan.toCreate.length;
  const counts = [
    ['created', 'primary', created.length],
    ['ready', 'info', total - answered],
    ['existing', 'neutral', sheet.rows.length - total - run.plan.faults.size],
    ['faulty', 'danger', faults.size],
  ] as const;

  function saveLogins(): void {
    const rows = run.store.getState().created;
    if (rows.length > 0) download(loginsFile(t, rows));
    setDownloaded(rows.length);
  }

  async function proceed(): Promise<void> {
    const page = location.hash;
    await run.proceed();
    // This card is gone, and its download button with it, but the passwords must not be.
    if (!auth.currentUser || location.hash !== page) saveLogins();
    await queries.invalidateQueries();
  }

  return (
    <Card icon={IconFileSpreadsheet} title={name}>
      <div className="row">
        {counts.map(
          ([kind, fill, rows]) =>
            rows > 0 && (
              <Badge key={kind} fill={fill} label={`${t(`import.states.${kind}`)}: ${rows}`} />
            ),
        )}
      </div>
      {phase === 'preview' && sheet.ignoredColumns.length > 0 && (
        <Banner
          accent="info"
          text={t('import.ignored', { columns: sheet.ignoredColumns.join(', ') })}
        />
      )}
      {phase !== 'running' && faults.size > 0 && <p className="hint">{t('import.faultsHint')}</p>}
      {(phase === 'running' || phase === 'stopped') && (
        <progress aria-label={t('import.progress')} value={answered} max={total} />
      )}
      {failure && (
        <Banner accent="danger" text={t('import.stopped', { reason: reasonText(failure) })} />
      )}
      {phase !== 'running' && created.length > 0 && (
        <Banner accent="warning" text={t('import.once')} />
      )}
      {phase !== 'running' && (
        <div className="actions">
          <Button
            variant="outline"
            label={t('import.another')}
            onClick={() => mayLeave() && onRestart()}
          />
          {created.length > 0 && (
            <Button
              variant={phase === 'done' ? 'primary' : 'outline'}
              icon={IconDownload}
              label={t('import.download')}
              onClick={saveLogins}
            />
          )}
          {answered < total && (
            <Button
              label={failure ? t('import.resume') : t('import.start', { count: total })}
              onClick={() => void proceed()}
            />
          )}
        </div>
      )}
    </Card>
  );
}

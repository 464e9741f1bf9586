import { IconDownload, IconLoader2, IconTable, IconUpload } from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '@/api-client/refusal-error';
import { useCompany, useDashboard } from '../lib/context';
import { useFieldName } from '../lib/field-name';
import { useReasonText } from '../lib/reason-text';
import { Banner, Button, Card } from '../ui';
import { download, templateFile } from './downloads';
import { planImport } from './plan';
import { COLUMNS, MAX_FILE_MB, readSheet, type Sheet, type Unreadable } from './read-sheet';
import { createImportRun, type ImportRun } from './run';

export interface ChosenFile {
  name: string;
  sheet: Sheet;
  run: ImportRun;
}

export function ChooseFile({ onChosen }: { onChosen: (file: ChosenFile) => void }): ReactElement {
  const { t } = useTranslation('dashboard');
  const { administer } = useDashboard().session;
  const company = useCompany();
  const fieldName = useFieldName();
  const reasonText = useReasonText();

  const {
    mutate,
    isPending,
    error,
    data: unreadable,
  } = useMutation({
    async mutationFn(file: File): Promise<Unreadable | null> {
      const sheet = await readSheet(file);
      if ('problem' in sheet) return sheet;
      const plan = planImport(company.id, await administer('employee.list', {}), sheet.rows);
      onChosen({ name: file.name, sheet, run: createImportRun(administer, plan) });
      return null;
    },
  });

  return (
    <>
      <div className="card padded stack">
        <div className="drop-zone">
          {isPending ? (
            <IconLoader2 aria-hidden size={32} className="spin" />
          ) : (
            <IconUpload aria-hidden size={32} />
          )}
          <strong>{t('import.choose')}</strong>
          <p className="hint">{t('import.chooseHint')}</p>
          <input
            type="file"
            accept=".csv,.tsv,.txt,text/csv"
            aria-label={t('import.choose')}
            disabled={isPending}
            onChange={({ target }) => {
              if (target.files?.[0]) mutate(target.files[0]);
              // Otherwise the same file, once corrected, could not be chosen again.
              target.value = '';
            }}
          />
        </div>
        {error && <Banner accent="danger" text={reasonText(reasonOf(error))} />}
        {unreadable && (
          <Banner
            accent="danger"
            text={t(`import.problems.${unreadable.problem}`, {
              row: unreadable.row,
              columns: unreadable.fields?.map(fieldName).join(', '),
              megabytes: MAX_FILE_MB,
            })}
          />
        )}
      </div>
      <Card
        icon={IconTable}
        title={t('import.columnsTitle')}
        aside={
          <Button
            variant="outline"
            icon={IconDownload}
            label={t('import.template')}
            onClick={() => download(templateFile(t))}
          />
        }
      >
        <dl>
          {COLUMNS.map((column) => (
            <Fragment key={column}>
              <dt>{t(`fields.${column}`)}</dt>
              <dd>{t(`import.columns.${column}`, { company: company.id })}</dd>
            </Fragment>
          ))}
        </dl>
      </Card>
    </>
  );
}

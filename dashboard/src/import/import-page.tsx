import { IconArrowLeft } from '@tabler/icons-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../ui';
import { ChooseFile, type ChosenFile } from './choose-file';
import { ImportProgress } from './import-progress';
import { ImportRows } from './import-rows';

export function ImportPage(): ReactElement {
  const { t } = useTranslation('dashboard');
  const [chosen, setChosen] = useState<ChosenFile | null>(null);
  return (
    <Page
      wide
      title={t('import.title')}
      description={t('import.about')}
      actions={
        <a className="button outline" href="#employees">
          <IconArrowLeft aria-hidden size={20} />
          {t('import.back')}
        </a>
      }
    >
      {chosen ? (
        <>
          <ImportProgress {...chosen} onRestart={() => setChosen(null)} />
          <ImportRows {...chosen} />
        </>
      ) : (
        <ChooseFile onChosen={setChosen} />
      )}
    </Page>
  );
}

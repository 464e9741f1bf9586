import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@schemas/device';
import { Card } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useSettings } from '@/hooks/use-settings';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation('account');
  const [settings, change] = useSettings();
  return (
    <Card>
      <Text variant="detail" weight="medium">
        {t('profile.theme')}
      </Text>
      <Segments
        label={t('profile.theme')}
        options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => change({ theme })}
      />
      <Text variant="detail" weight="medium">
        {t('profile.language')}
      </Text>
      <Segments
        label={t('profile.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={settings.language}
        onChange={(language) => change({ language })}
      />
    </Card>
  );
}

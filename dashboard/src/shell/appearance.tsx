import { IconLanguage, IconSunMoon } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@schemas/device';
import { savedTheme, savePreference, THEMES } from '../lib/preferences';
import { Select } from '../ui/select';

export function Appearance(): ReactElement {
  const { t, i18n } = useTranslation('account');
  return (
    <div className="appearance">
      <div className="input-box">
        <IconLanguage aria-hidden size={20} />
        <Select
          aria-label={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={i18n.language}
          onChange={({ target }) => {
            savePreference('language', target.value);
            void i18n.changeLanguage(target.value);
          }}
        />
      </div>
      <div className="input-box">
        <IconSunMoon aria-hidden size={20} />
        <Select
          aria-label={t('profile.theme')}
          options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          defaultValue={savedTheme()}
          onChange={({ target }) => savePreference('theme', target.value)}
        />
      </div>
    </div>
  );
}

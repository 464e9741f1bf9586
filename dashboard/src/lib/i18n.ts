import type { i18n } from 'i18next';
import { LANGUAGES, type Language } from '@schemas/device';
import { createI18n } from '@/lib/i18n';
import { catalogues } from '../locales';

type English = (typeof catalogues)['en'];

declare module 'i18next' {
  interface ResourceNamespaceMap extends English {}
}

/** The app's catalogues, so that both name things alike, plus the dashboard's own. */
export function createDashboardI18n(language: Language): i18n {
  const instance = createI18n(language);
  for (const code of LANGUAGES) {
    for (const [area, texts] of Object.entries(catalogues[code])) {
      instance.addResourceBundle(code, area, texts);
    }
  }
  return instance;
}

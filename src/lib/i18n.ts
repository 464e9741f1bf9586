// Hermes has no Intl.PluralRules, which Russian needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@schemas/device';
import { catalogues } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof catalogues)['en'];
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: catalogues,
    defaultNS: 'common',
    initAsync: false,
    // React Native draws text as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Words why something failed. Each area lists its own reasons under `reasons`. */
export function describeReason(instance: i18n, reason: string): string {
  for (const area of Object.keys(instance.getDataByLanguage(instance.language) ?? {})) {
    const text: unknown = instance.getResource(instance.language, area, `reasons.${reason}`);
    if (typeof text === 'string') return text;
  }
  return instance.t('reasons.unknown');
}

import { LANGUAGES, type Language } from '@schemas/device';

export const THEMES = ['system', 'light', 'dark'] as const;
type Theme = (typeof THEMES)[number];

const keyOf = (name: 'theme' | 'language'): string => `offhook-dashboard/${name}`;

export function savedTheme(): Theme {
  return THEMES.find((theme) => theme === localStorage.getItem(keyOf('theme'))) ?? 'system';
}

export function savedLanguage(): Language {
  const wanted = localStorage.getItem(keyOf('language')) ?? navigator.language;
  return LANGUAGES.find((language) => wanted.startsWith(language)) ?? 'en';
}

export function applyPreferences(): void {
  const theme = savedTheme();
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.documentElement.lang = savedLanguage();
}

export function savePreference(name: 'theme' | 'language', value: string): void {
  localStorage.setItem(keyOf(name), value);
  applyPreferences();
}

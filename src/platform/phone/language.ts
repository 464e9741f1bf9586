import { getLocales } from 'expo-localization';
import type { Language } from '@schemas/device';

export function phoneLanguage(): Language {
  return getLocales()[0].languageCode === 'ru' ? 'ru' : 'en';
}

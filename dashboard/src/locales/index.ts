import enChannels from '../channels/locales/en.json';
import ruChannels from '../channels/locales/ru.json';
import en from './en.json';
import ru from './ru.json';

export const catalogues = {
  en: { dashboard: en, channels: enChannels },
  ru: { dashboard: ru, channels: ruChannels },
};

import { language } from '../words';

export const formatTime = new Intl.DateTimeFormat(language, { timeStyle: 'short' }).format;
export const formatDay = new Intl.DateTimeFormat(language, { dateStyle: 'long' }).format;

export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  const [value, unit] = kilobytes < 1000 ? [kilobytes, 'kilobyte'] : [kilobytes / 1024, 'megabyte'];
  return value.toLocaleString(language, { style: 'unit', unit, maximumFractionDigits: 1 });
}

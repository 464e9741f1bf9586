/** Solid fills that carry white text, the same in both themes. */
export const fills = {
  primary: '#15803d',
  danger: '#b91c1c',
  warning: '#b45309',
  info: '#1d4ed8',
  neutral: '#737373',
  violet: '#7c3aed',
  orange: '#c2410c',
  pink: '#be185d',
  teal: '#0f766e',
} as const;
export type Fill = keyof typeof fills;

const light = {
  page: '#e8e8e8',
  card: '#fafafa',
  input: '#ffffff',
  mutedFill: '#e3e3e3',
  track: '#e3e3e3',
  raised: '#fafafa',
  border: '#d4d4d4',
  divider: '#e5e5e5',
  backdrop: 'rgba(0, 0, 0, 0.5)',

  text: '#404040',
  strong: '#171717',
  muted: '#5c5c5c',
  onFill: '#ffffff',
  primary: '#166534',
  danger: '#b91c1c',
  warning: '#92400e',
  info: '#1d4ed8',

  primaryTint: '#dcfce7',
  dangerTint: '#fee2e2',
  warningTint: '#fef3c7',
  infoTint: '#dbeafe',

  // For dots and bars, which carry no text.
  green: '#16a34a',
  amber: '#d97706',
  red: '#dc2626',
};
export type Colors = typeof light;

const dark: Colors = {
  page: '#1c1c1c',
  card: '#262626',
  input: '#2f2f2f',
  mutedFill: '#3a3a3a',
  track: '#212121',
  raised: '#3a3a3a',
  border: '#404040',
  divider: '#383838',
  backdrop: 'rgba(0, 0, 0, 0.6)',

  text: '#d9d9d9',
  strong: '#f5f5f5',
  muted: '#ababab',
  onFill: '#ffffff',
  primary: '#4ade80',
  danger: '#fb8585',
  warning: '#fbbf24',
  info: '#74b1fb',

  primaryTint: '#173d26',
  dangerTint: '#451d1d',
  warningTint: '#3f2f12',
  infoTint: '#1b2c4b',

  green: '#22c55e',
  amber: '#fbbf24',
  red: '#ef4444',
};

export const palettes = { light, dark };

/** The meanings that have both a text colour and a tint behind it. */
export type Accent = 'primary' | 'danger' | 'warning' | 'info';
export type Tone = Accent | 'text' | 'strong' | 'muted' | 'onFill';

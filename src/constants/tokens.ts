export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const radius = { sm: 4, md: 6, lg: 8, xl: 12, full: 999 } as const;

export const iconSize = { sm: 16, md: 20, lg: 24, xl: 32, huge: 48 } as const;

/** The least that a thumb can hit. */
export const TOUCH = 44;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '600' },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  title: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const fontWeight = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const shadow = {
  sm: '0 1px 2px rgba(0, 0, 0, 0.08)',
  md: '0 2px 8px rgba(0, 0, 0, 0.1)',
  lg: '0 4px 12px rgba(0, 0, 0, 0.15)',
} as const;

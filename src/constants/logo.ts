/** Offhook's mark on a 48×48 grid: a receiver lifted off its ring. */
export const LOGO = {
  viewBox: '0 0 48 48',
  corner: 11,
  receiver:
    'M9.6 16.4C13.4 12.7 18.5 10.8 24 10.8s10.6 1.9 14.4 5.6c.8.8.8 2 .1 2.8l-2 2.2c-.6.7-1.7.9-2.5.4l-3.1-1.9c-.6-.4-1-1-1-1.7v-1.7a19 19 0 0 0-11.8 0v1.7c0 .7-.4 1.3-1 1.7L14 21.8c-.8.5-1.9.3-2.5-.4l-2-2.2c-.7-.8-.7-2 .1-2.8z',
  tilt: 'rotate(-14 24 17)',
  ring: { cx: 24, cy: 31.5, r: 6.2, strokeWidth: 4 },
} as const;

// Redraws assets/*.png from the logo: `npx tsx dev/draw-icons.ts`.
import { chromium } from '@playwright/test';
import { fills } from '@/constants/colors';
import { LOGO } from '@/constants/logo';
import { chromeOptions } from './stack/chrome';

const { cx, cy, r, strokeWidth } = LOGO.ring;

function mark(scale: number): string {
  return `<g transform="translate(24 24) scale(${scale}) translate(-24 -24)">
    <path d="${LOGO.receiver}" transform="${LOGO.tilt}" fill="white"/>
    <circle cx="${cx}" cy="${cy}" r="${r}" stroke-width="${strokeWidth}" stroke="white" fill="none"/>
  </g>`;
}

function ground(corner: number): string {
  return `<rect width="48" height="48" rx="${corner}" fill="${fills.primary}"/>`;
}

const pictures: [name: string, size: number, drawing: string][] = [
  ['icon', 1024, ground(0) + mark(1)],
  // Android may crop all but the middle two thirds.
  ['adaptive-icon', 1024, mark(0.64)],
  ['splash', 512, ground(LOGO.corner) + mark(1)],
  ['notification-icon', 96, mark(1.35)],
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(chromeOptions());
  for (const [name, size, drawing] of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="${LOGO.viewBox}">${drawing}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();

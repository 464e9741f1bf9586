import { describe, expect, it } from 'vitest';
import { fills, palettes } from './colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

const accents = ['primary', 'danger', 'warning', 'info'];

describe.each(Object.entries(palettes))('the %s theme', (_name, colors) => {
  it('keeps all text at 4.5:1 on the plain grounds', () => {
    for (const tone of ['text', 'strong', 'muted', ...accents]) {
      for (const ground of ['page', 'card', 'input', 'mutedFill', 'track', 'raised']) {
        expect(contrast(colors[tone], colors[ground]), `${tone} on ${ground}`).toBeGreaterThan(4.5);
      }
    }
  });

  it('keeps text at 4.5:1 on tints and fills', () => {
    for (const accent of accents) {
      for (const tone of [accent, 'text', 'muted']) {
        const ratio = contrast(colors[tone], colors[`${accent}Tint`]);
        expect(ratio, `${tone} on the ${accent} tint`).toBeGreaterThan(4.5);
      }
    }
    for (const [name, fill] of Object.entries(fills)) {
      expect(contrast(colors.onFill, fill), name).toBeGreaterThan(4.5);
    }
  });
});

import { fills, palettes } from '@/constants/colors';
import { radius, shadow, space, TOUCH, typography } from '@/constants/tokens';

const SYSTEM_FONT = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, system-ui, sans-serif";

function define<Name extends string, Value>(
  prefix: string,
  tokens: Record<Name, Value>,
  toCss: (value: Value, name: Name) => string,
): void {
  for (const name of Object.keys(tokens) as Name[]) {
    const variable = `--${prefix}${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    document.documentElement.style.setProperty(variable, toCss(tokens[name], name));
  }
}

/** Gives the style sheets the app's tokens: `--muted-fill`, `--space-lg`, `--font-title`. */
export function applyTokens(): void {
  const pixels = (value: number): string => `${value}px`;
  define('', palettes.light, (light, name) => `light-dark(${light}, ${palettes.dark[name]})`);
  define('', { touch: TOUCH }, pixels);
  define('fill-', fills, String);
  define('shadow-', shadow, String);
  define('space-', space, pixels);
  define('radius-', radius, pixels);
  define(
    'font-',
    typography,
    ({ fontWeight, fontSize, lineHeight }) =>
      `${fontWeight} ${fontSize / 16}rem / ${lineHeight / 16}rem ${SYSTEM_FONT}`,
  );
}

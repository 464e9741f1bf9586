import { fills, palettes } from '@/constants/colors';
import { shadow } from '@/constants/tokens';
import base from './base.css';
import messages from './messages.css';
import panel from './panel.css';

function variables(values: Record<string, string>): string {
  const declarations = Object.entries(values).map(([name, value]) => `--${name}:${value}`);
  return `:host{${declarations.join(';')}}`;
}

/** A constructed sheet, which a page's content security policy does not block. */
export function styleSheet(): CSSStyleSheet {
  const light = variables({
    ...palettes.light,
    fill: fills.primary,
    alarm: fills.danger,
    shadow: shadow.lg,
  });
  const dark = `@media (prefers-color-scheme:dark){${variables(palettes.dark)}}`;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(light + dark + base + panel + messages);
  return sheet;
}

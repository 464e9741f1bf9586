import path from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../stack/context';

/** The widget as `npm run build:widget` makes it, from the source as it is now. */
export async function bundleWidget(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(ROOT, 'widget/src/main.ts')],
    bundle: true,
    minify: true,
    target: 'es2020',
    loader: { '.css': 'text' },
    write: false,
  });
  return outputFiles[0]!.text;
}

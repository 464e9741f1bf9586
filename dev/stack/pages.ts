import path from 'node:path';
import type { InlineConfig } from 'vite';
import { HOST } from './addresses';
import { ROOT, STATE_ROOT, type StackContext } from './context';

export async function serveFolder(
  { onStop }: StackContext,
  folder: string,
  port: number,
): Promise<void> {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir: folder },
    preview: { host: HOST, port, strictPort: true },
  });
  onStop(() => server.close());
}

/** Serves the React page whose index.html is in `dev/<name>/`. */
export async function servePage(context: StackContext, name: 'world' | 'dashboard'): Promise<void> {
  if (context.pages === 'none') return;
  const { build, createServer } = await import('vite');
  const { default: react } = await import('@vitejs/plugin-react');
  const port = context.ports[name];
  const config: InlineConfig = {
    configFile: false,
    logLevel: 'error',
    root: path.join(ROOT, 'dev', name),
    cacheDir: path.join(STATE_ROOT, `vite-${name}`),
    plugins: [react()],
    resolve: { alias: { '@': path.join(ROOT, 'src'), '@schemas': path.join(ROOT, 'schemas') } },
  };

  if (context.pages === 'built') {
    const outDir = path.join(context.stateDir, name);
    await build({ ...config, build: { outDir, minify: false, emptyOutDir: true } });
    return serveFolder(context, outDir, port);
  }
  const server = await createServer({ ...config, server: { host: HOST, port, strictPort: true } });
  context.onStop(() => server.close());
  await server.listen();
}

import path from 'node:path';
import { urlOf } from './addresses';
import { ROOT, type StackContext } from './context';
import { serveFolder } from './pages';
import { runProgram } from './programs';

const expo = {
  name: 'bundler',
  command: path.join(ROOT, 'node_modules/.bin/expo'),
  cwd: path.join(ROOT, 'dev'),
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Otherwise Expo downloads React Native's desktop debugger.
    EXPO_UNSTABLE_HEADLESS: '1',
    // Expo listens on "localhost", and the stack's addresses are IPv4.
    NODE_OPTIONS: '--dns-result-order=ipv4first',
  },
};

/** Serves the dev entry: to browsers and, when live, to development builds on a phone. */
export async function startAppPage(context: StackContext): Promise<void> {
  const port = context.ports.app;
  if (context.pages === 'built') {
    const folder = path.join(context.stateDir, 'app');
    const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', folder];
    await runProgram(context, { ...expo, args });
    await serveFolder(context, folder, port);
  } else if (context.pages === 'live') {
    const args = ['start', '--dev-client', '--localhost', '--port', String(port)];
    await runProgram(context, { ...expo, args, ready: /Waiting on/ });
    // The first bundle is slow, so it is made before the address is announced.
    const page = await (await fetch(urlOf(port))).text();
    const bundle = await fetch(urlOf(port) + (/<script src="([^"]+)"/.exec(page)?.[1] ?? ''));
    const body = await bundle.text();
    if (!bundle.ok) throw new Error(`The app does not bundle:\n${body}`);
  }
}

import { copyFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context as bundler } from 'esbuild';
import { DEMO_PROJECT, HOST } from './addresses';
import { ROOT, type StackContext } from './context';
import { runProgram } from './programs';

async function bundleFunctions({ stateDir, pages, onStop }: StackContext): Promise<void> {
  const folder = path.join(stateDir, 'functions');
  const build = await bundler({
    entryPoints: [path.join(ROOT, 'dev/functions.ts')],
    outfile: path.join(folder, 'lib/index.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
  onStop(() => build.dispose());
  await build.rebuild();
  if (pages === 'live') await build.watch();
  await copyFile(path.join(ROOT, 'functions/package.json'), path.join(folder, 'package.json'));
  // Where the functions need another version of a package than the app does, it lies here.
  await symlink(path.join(ROOT, 'functions/node_modules'), path.join(folder, 'node_modules'));
}

export async function startEmulators(context: StackContext): Promise<void> {
  const { ports, stateDir } = context;
  const at = (port: number): object => ({ host: HOST, port });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await bundleFunctions(context);
  await copyFile(path.join(ROOT, 'firestore.rules'), path.join(stateDir, 'firestore.rules'));
  await writeFile(path.join(stateDir, 'firebase.json'), JSON.stringify(config));

  await runProgram(context, {
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEMO_PROJECT.projectId}`,
    ],
    cwd: stateDir,
    env: {
      OFFHOOK_PORT: String(ports.world),
      // Otherwise the functions are discovered through a port that is open on every interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // The emulator starts a process for each overlapping call, by default up to fifty.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
      // Google's libraries would look for a cloud metadata server.
      METADATA_SERVER_DETECTION: 'none',
    },
    ready: /All emulators ready/,
  });
}

import type { FirebaseSettings } from '@schemas/firebase-settings';

export const HOST = '127.0.0.1';

/** `npm run dev` listens from this port up, unless OFFHOOK_PORT names another. */
export const FIRST_PORT = 4600;

/** A `demo-` project never reaches Google. */
export const DEMO_PROJECT: FirebaseSettings = {
  projectId: 'demo-offhook',
  apiKey: 'demo-key',
  appId: 'demo-app',
  region: 'us-central1',
};

export const PORT_NAMES = [
  'world',
  'app',
  'dashboard',
  'site',
  'pbx',
  'push',
  'media',
  'max',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'firestoreSocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

/** A stack's ports follow one another, so a page finds them all from its own. */
export function portsFrom(port: number, of: keyof Ports = 'world'): Ports {
  const first = port - PORT_NAMES.indexOf(of);
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, first + index])) as Ports;
}

export function urlOf(port: number, scheme = 'http'): string {
  return `${scheme}://${HOST}:${port}`;
}

export function functionsUrl(ports: Ports): string {
  return `${urlOf(ports.functions)}/${DEMO_PROJECT.projectId}/${DEMO_PROJECT.region}`;
}

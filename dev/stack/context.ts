import path from 'node:path';
import type { Ports } from './addresses';

/** Every script runs from the project's root. */
export const ROOT = process.cwd();
export const STATE_ROOT = path.join(ROOT, 'dev/.state');

export interface StackContext {
  ports: Ports;
  /** A folder of this run's own, removed when it stops. */
  stateDir: string;
  /** `live`: pages reload on edits. `built`: production bundles. `none`: the server alone. */
  pages: 'live' | 'built' | 'none';
  onStop: (cleanUp: () => unknown) => void;
}

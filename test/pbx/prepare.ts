import { existsSync } from 'node:fs';
import { buildKotlinHost } from './kotlin/build';
import { makeFixtures } from './lab/fixtures';
import { TOOLS } from './paths';

/** Builds all that a lab needs, and returns the command line of the engine's host. */
export async function prepareLab(buildHost = buildKotlinHost): Promise<string[]> {
  if (process.platform !== 'linux' || process.getuid?.() !== 0 || !existsSync(TOOLS)) {
    console.error('The SIP lab needs Linux, root and the packages that .ci/pbx.sh installs.');
    process.exit(1);
  }
  const [host] = await Promise.all([buildHost(), makeFixtures()]);
  return host;
}

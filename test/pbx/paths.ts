import path from 'node:path';

// npm runs every script from the project's root.
export const ROOT = process.cwd();

/** Everything that the lab generates. */
export const CACHE = path.join(ROOT, '.cache/pbx');

/** Where `.ci/pbx.sh` puts the Kotlin compiler and liblinphone's source. */
export const TOOLS = '/opt/offhook-pbx';

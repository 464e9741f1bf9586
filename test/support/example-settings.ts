import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export const exampleSettings = parseEnv(readFileSync('.env.example', 'utf8'));

import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { DEMO_PROJECT } from '../../dev/stack/addresses';
import { PASSWORD } from '../../dev/seed/company';
import { exampleSettings } from '../support/example-settings';

const DEV_SOURCE = /^\/?(dev|test|bench)\//;

function run(script: string, settings: object) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(EXPO_PUBLIC|NODE_ENV)/.test(name),
  );
  const env = { ...Object.fromEntries(inherited), EXPO_NO_DOTENV: '1', ...settings };
  const { status, stdout, stderr } = spawnSync('npm', ['run', script], { env, encoding: 'utf8' });
  return { status, output: stdout + stderr };
}

function expectNoDevValues(bytes: Buffer) {
  for (const value of [DEMO_PROJECT.projectId, PASSWORD])
    expect(bytes.includes(value), value).toBe(false);
}

it('stops without Firebase settings and points to .env.example', () => {
  const { status, output } = run('build:app', {});
  expect(output).toContain('.env.example');
  expect(status).not.toBe(0);
});

describe('npm run build', () => {
  beforeAll(() => {
    const { status, output } = run('build', exampleSettings);
    expect(status, output).toBe(0);
  }, 900_000);

  it.each(['android', 'ios'])('exports a small %s bundle with nothing from dev/', (platform) => {
    const { fileMetadata } = JSON.parse(readFileSync('dist/app/metadata.json', 'utf8'));
    const file = `dist/app/${fileMetadata[platform].bundle}`;
    const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
    expect(sources).toContain('/src/platform/phone/sip-engine.ts');
    expect(sources.filter((source) => DEV_SOURCE.test(source) || /jssip/.test(source))).toEqual([]);

    const bytecode = readFileSync(file);
    expect(bytecode.includes(exampleSettings.EXPO_PUBLIC_FIREBASE_PROJECT_ID)).toBe(true);
    expectNoDevValues(bytecode);
    expect(bytecode.length).toBeLessThan(7_000_000);
  });

  it('builds the functions, the dashboard and the widget with nothing from dev/', () => {
    const pages = readdirSync('dist/dashboard', { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.js'))
      .map((file) => `dist/dashboard/${file}`);
    expect(existsSync('dist/dashboard/index.html')).toBe(true);
    expect(pages).toContain('dist/dashboard/widget.js');
    for (const file of [...pages, 'functions/lib/index.mjs']) expectNoDevValues(readFileSync(file));
  });
});

import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import firebase from '../../firebase.json';

const { source, ignore, predeploy } = firebase.functions;
const folder = mkdtempSync(path.join(tmpdir(), 'offhook-functions-'));

const DESCRIBE_EXPORTS = `
  import('./' + require('./package.json').main).then((functions) => {
    const triggers = Object.entries(functions).map(([name, { __endpoint }]) =>
      [name, Object.keys(__endpoint).find((key) => key.endsWith('Trigger'))]);
    console.log(JSON.stringify(Object.fromEntries(triggers)));
  });`;

describe('the functions as they are uploaded', () => {
  beforeAll(() => {
    const [command, ...args] = predeploy.split(' ');
    execFileSync(command, args, { stdio: 'pipe' });
    cpSync(source, folder, {
      recursive: true,
      filter: (file) => !ignore.includes(path.basename(file)),
    });
    execFileSync('npm', ['install', '--omit=dev', '--no-audit', '--prefer-offline'], {
      cwd: folder,
      stdio: 'pipe',
    });
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  it('install and load outside the workspace, and export every function', () => {
    const env = { GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none' };
    const output = execFileSync(process.execPath, ['-e', DESCRIBE_EXPORTS], {
      cwd: folder,
      env,
      encoding: 'utf8',
    });
    expect(JSON.parse(output)).toEqual({
      employee: 'callableTrigger',
      admin: 'callableTrigger',
      standing: 'callableTrigger',
      pbxWebhook: 'httpsTrigger',
      emailWebhook: 'httpsTrigger',
      maxWebhook: 'httpsTrigger',
      webChat: 'httpsTrigger',
      messageCreated: 'eventTrigger',
      retryRequested: 'eventTrigger',
      sweep: 'scheduleTrigger',
    });
  });

  it('hold nothing from dev/ or test/', () => {
    // The bundler heads each file's code with its path.
    const bundle = readFileSync(path.join(folder, 'lib/index.mjs'), 'utf8');
    const roots = [...bundle.matchAll(/^\/\/ ((?:\.\.\/)?\w+)\/\S+$/gm)].map(([, root]) => root);
    expect(new Set(roots)).toEqual(new Set(['src', '../schemas']));
  });
});

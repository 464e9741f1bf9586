import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;
const MODULE_ANDROID = 'modules/telephony/android/src/main';
const CONFIG_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'schemas', 'src'];

let project;
let appManifest;
let moduleApplication;

const read = (file) => readFile(path.join(project, file), 'utf8');
const attributesOf = (elements) => elements.map(({ $ }) => $);

async function run(program, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production' };
  const command = path.resolve('node_modules/.bin', program);
  return (await promisify(execFile)(command, args, { cwd: project, env })).stdout;
}

// Prebuild rewrites package.json, so it runs in a copy.
beforeAll(async () => {
  project = await mkdtemp(path.join(tmpdir(), 'offhook-prebuild-'));
  await Promise.all([
    ...CONFIG_INPUTS.map((input) => cp(input, path.join(project, input), { recursive: true })),
    cp('.env.example', path.join(project, '.env')),
    symlink(path.resolve('node_modules'), path.join(project, 'node_modules')),
  ]);
  await run('expo', 'prebuild', '--no-install');
  appManifest = await readAndroidManifestAsync(
    path.join(project, 'android/app/src/main/AndroidManifest.xml'),
  );
  [moduleApplication] = (
    await readAndroidManifestAsync(`${MODULE_ANDROID}/AndroidManifest.xml`)
  ).manifest.application;
});

afterAll(() => rm(project, { recursive: true, force: true }));

it('finds the settings in .env when the config is read first, as `expo export` does', async () => {
  const readConfig = "console.log(require('expo/config').getConfig(process.cwd()).exp.name)";
  expect(await run('tsx', '--eval', readConfig)).toContain('Offhook');
});

it.each([
  ['android', 'app.offhook.telephony.TelephonyModule'],
  ['apple', '"podName":"OffhookTelephony"'],
])('links the telephony module for %s', async (platform, entry) => {
  expect(
    await run('expo-modules-autolinking', 'resolve', '--json', '--platform', platform),
  ).toContain(entry);
});

// Gradle merges the module's manifest into the app's, so the two are read side by side.
describe('the Android project', () => {
  const permissions = (node) =>
    attributesOf(appManifest.manifest['uses-permission'])
      .filter((permission) => permission['tools:node'] === node)
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

  it('may ring, talk and stay registered with the app closed', () => {
    expect(permissions()).toEqual(
      expect.arrayContaining([
        ...['RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'BLUETOOTH_CONNECT', 'MANAGE_OWN_CALLS'],
        ...['POST_NOTIFICATIONS', 'USE_FULL_SCREEN_INTENT', 'WAKE_LOCK'],
        ...['RECEIVE_BOOT_COMPLETED', 'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'],
        ...['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE'],
        ...['FOREGROUND_SERVICE_PHONE_CALL', 'FOREGROUND_SERVICE_MICROPHONE'],
      ]),
    );
  });

  it('reads contacts and cannot write them', () => {
    expect(permissions()).toContain('READ_CONTACTS');
    expect(permissions()).not.toContain('WRITE_CONTACTS');
    expect(permissions('remove')).toContain('WRITE_CONTACTS');
  });

  it('gives each foreground service the types that Android 14 demands', () => {
    expect(moduleApplication.service).toMatchObject([
      {
        $: {
          'android:name': '.call.CallService',
          'android:foregroundServiceType': 'phoneCall|microphone',
        },
      },
      {
        $: { 'android:name': '.line.LineService', 'android:foregroundServiceType': 'specialUse' },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
      },
      { $: { 'android:name': '.line.SyncService' } },
    ]);
  });

  it('shows only the call over the lock screen, never the main activity', async () => {
    const activities = attributesOf([
      getMainActivityOrThrow(appManifest),
      ...moduleApplication.activity,
    ]);
    const overLock = activities.filter((activity) => 'android:showWhenLocked' in activity);
    expect(overLock).toMatchObject([
      { 'android:name': '.screen.CallActivity', 'android:launchMode': 'singleInstance' },
    ]);
    expect(await read('android/app/src/main/java/app/offhook/MainActivity.kt')).not.toMatch(
      /show_?when_?locked/i,
    );
  });

  it('lets no other app press a call button or start a service', () => {
    const { activity, service, receiver } = moduleApplication;
    const exported = attributesOf([...activity, ...service, ...receiver]).map(
      (part) => part['android:exported'],
    );
    expect(new Set(exported)).toEqual(new Set(['false']));
  });

  it('keeps its data out of backups and of the move to a new phone', async () => {
    expect(getMainApplicationOrThrow(appManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/telephony_no_backup',
    });
    const rules = await read(`${MODULE_ANDROID}/res/xml/telephony_no_backup.xml`);
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(rules.split('<device-transfer>')[1]).toContain(
        `<exclude domain="${domain}" path="." />`,
      );
    }
  });

  it("finds liblinphone in its maker's repository, and needs Android 8", async () => {
    const properties = await read('android/gradle.properties');
    expect(properties).toMatch(/^android\.extraMavenRepos=.*linphone\.org/m);
    expect(properties).toMatch(/^android\.minSdkVersion=26$/m);
  });

  it('has room for the call log and the outbox', async () => {
    expect(await read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=20$/m);
  });
});

describe('the iOS project', () => {
  const readPlist = async () => (await read('ios/Offhook/Info.plist')).replace(/>\s+</g, '><');

  it('keeps a call alive in the background', async () => {
    const [, modes] = /<key>UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(await readPlist());
    expect(modes).toContain('<string>audio</string>');
    expect(modes).toContain('<string>voip</string>');
  });

  it.each([
    'NSMicrophoneUsageDescription',
    'NSContactsUsageDescription',
    'NSLocalNetworkUsageDescription',
  ])('words %s in both languages', async (key) => {
    expect(await readPlist()).toContain(`<key>${key}</key><string>Offhook `);
    expect(await read('ios/Offhook/Supporting/ru.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`${key}.*[а-я]`),
    );
  });

  it.each(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'])(
    'has %s, which the App Store demands for an API that liblinphone links to',
    async (key) => expect(await readPlist()).toContain(`<key>${key}</key><string>Offhook `),
  );

  it('keeps the session out of backups', async () => {
    expect(await readPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it("finds the pinned liblinphone in its maker's repository", async () => {
    const properties = JSON.parse(await read('ios/Podfile.properties.json'));
    expect(JSON.parse(properties['apple.extraPods'])).toEqual([
      {
        name: 'linphone-sdk',
        version: expect.stringMatching(/^5\.4\.\d+$/),
        source: expect.stringContaining('linphone.org'),
      },
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import { exampleSettings } from '../test/support/example-settings';
import { readFirebaseSettings } from './firebase-settings';

describe('release settings', () => {
  it('are read with stray spaces trimmed', () => {
    const env = { ...exampleSettings, EXPO_PUBLIC_FIREBASE_REGION: ' europe-west3 ' };
    expect(readFirebaseSettings(env)).toMatchObject({ region: 'europe-west3' });
  });

  it('name what is missing and point to .env.example', () => {
    expect(() => readFirebaseSettings({})).toThrow(/API_KEY is not set.*\.env\.example/);
  });

  it.each(['REGION', 'PROJECT_ID'])('refuse an address in %s, so nothing bypasses TLS', (name) => {
    const env = { ...exampleSettings, [`EXPO_PUBLIC_FIREBASE_${name}`]: 'http://example.test' };
    expect(() => readFirebaseSettings(env)).toThrow(`${name} is not valid`);
  });
});

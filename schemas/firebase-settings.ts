export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
  region: string;
}

/** Reads the release's Firebase project from the environment, or says what is missing. */
export function readFirebaseSettings(env: Record<string, string | undefined>): FirebaseSettings {
  const faults: string[] = [];
  const read = (name: string, shape: RegExp): string => {
    const variable = `EXPO_PUBLIC_FIREBASE_${name}`;
    const value = env[variable]?.trim() ?? '';
    if (!shape.test(value)) faults.push(`${variable} is ${value ? 'not valid' : 'not set'}`);
    return value;
  };
  const settings = {
    apiKey: read('API_KEY', /^[\w-]+$/),
    projectId: read('PROJECT_ID', /^[a-z][a-z0-9-]+$/),
    appId: read('APP_ID', /^[\w:]+$/),
    // Firebase would also take a URL here, which could be plain HTTP.
    region: read('REGION', /^[a-z]+-[a-z]+\d+$/),
  };
  if (faults.length > 0) {
    throw new Error(`${faults.join(', ')}. Copy .env.example to .env and fill it in.`);
  }
  return settings;
}

import { initializeApp } from 'firebase/app';
import { browserSessionPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { readFirebaseSettings } from '@schemas/firebase-settings';
import { createDashboard } from './create-dashboard';

const { region, ...options } = readFirebaseSettings(import.meta.env);
const app = initializeApp(options);

createDashboard({
  auth: initializeAuth(app, { persistence: browserSessionPersistence }),
  functions: getFunctions(app, region),
  functionsUrl: `https://${region}-${options.projectId}.cloudfunctions.net`,
  widgetUrl: new URL('widget.js', location.href).href,
});

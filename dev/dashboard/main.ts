import { browserSessionPersistence } from 'firebase/auth';
import { createDashboard } from '../../dashboard/src/create-dashboard';
import { connectEmulators } from '../emulator-backend';
import { functionsUrl, portsFrom, urlOf } from '../stack/addresses';

const ports = portsFrom(Number(location.port), 'dashboard');
const { auth, functions } = connectEmulators(ports, browserSessionPersistence);

createDashboard({
  auth,
  functions,
  functionsUrl: functionsUrl(ports),
  widgetUrl: `${urlOf(ports.site)}/widget.js`,
});

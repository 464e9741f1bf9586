import { telephony } from '../../../modules/telephony';
import type { SystemCalls } from '../system-calls';
import { listen } from './telephony-events';

export const phoneSystemCalls: SystemCalls = {
  setBackgroundService: (on) => telephony.setBackgroundService(on),
  setCallerName: (callId, name) => telephony.setCallerName(callId, name),
  setLanguage: (language) => telephony.setLanguage(language),
  clearMissedCalls: () => telephony.clearMissedCalls(),
  subscribe: (listener) => listen(telephony, 'onSystemRequest', listener),
};

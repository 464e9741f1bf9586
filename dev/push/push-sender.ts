import type { Ports } from '../stack/addresses';

export const localPushSender = (_ports: Ports): null => null;

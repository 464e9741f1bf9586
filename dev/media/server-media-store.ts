import type { Ports } from '../stack/addresses';

export const localServerMediaStore = (_ports: Ports): null => null;

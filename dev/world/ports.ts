import { portsFrom } from '../stack/addresses';

export const ports = portsFrom(Number(location.port));

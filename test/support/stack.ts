import { portsFrom } from '../../dev/stack/addresses';

/** The ports of the stack that this run started. Workers inherit them through the environment. */
export const testPorts = () => portsFrom(Number(process.env.OFFHOOK_TEST_PORT));

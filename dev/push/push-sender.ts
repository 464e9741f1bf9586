import type { PushSender } from '../../functions/src/push/push-sender';
import { urlOf, type Ports } from '../stack/addresses';
import { post } from '../world/post';

export const localPushSender = (ports: Ports): PushSender => ({
  send: (token, push) => post(`${urlOf(ports.push)}/send`, { token, push }),
});

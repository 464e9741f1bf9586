import { ChannelError } from '../channel-error';
import type { Sender } from '../delivery/reply';

/** Nothing travels: the widget's poll shows a reply from the moment that it counts as delivered. */
export const sendToVisitor: Sender =
  (_server, { message, settings, readFile }) =>
  async () => {
    if (!settings.web) throw new ChannelError('not-configured');
    for (const file of message.attachments) await readFile(file);
  };

import { useTranslation } from 'react-i18next';
import { CHANNELS } from '@schemas/conversation';
import { visitorCode, type ConversationOutline, type Customer } from '@schemas/customer';
import { useDirectory, useMe } from './use-services';

/** One of a customer's conversations, as the signed-in employee sees it. */
export interface Thread extends ConversationOutline {
  id: string;
  /** Its channel, or what tells it from another on the same channel. */
  label: string;
  readable: boolean;
}

export function useThreads(customer: Customer): Thread[] {
  const { t } = useTranslation('inbox');
  const me = useMe();
  const { byId } = useDirectory();
  const outlines = Object.entries(customer.conversations).sort(([a], [b]) => (a < b ? -1 : 1));

  return CHANNELS.flatMap((channel) => {
    const onChannel = outlines.filter(([, outline]) => outline.channel === channel);
    const name = t(`channels.${channel}`);
    return onChannel.map(([id, outline]) => {
      const { address, assigneeId } = outline;
      const distinct = channel === 'email' ? address : `${name} ${visitorCode(id)}`;
      const readable =
        !assigneeId || [assigneeId, byId.get(assigneeId)?.supervisorId].includes(me.id);
      return { ...outline, id, readable, label: onChannel.length > 1 ? distinct : name };
    });
  });
}

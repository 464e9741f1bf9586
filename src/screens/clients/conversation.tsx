import { useState, type ReactElement } from 'react';
import type { Customer } from '@schemas/customer';
import { CallButton } from '@/components/clients/conversation/call-button';
import { ConversationMenu } from '@/components/clients/conversation/conversation-menu';
import { CustomerTimeline } from '@/components/clients/conversation/customer-timeline';
import { CustomerTitle } from '@/components/clients/conversation/customer-title';
import { ThreadChips } from '@/components/clients/conversation/thread-chips';
import { TransferSheet } from '@/components/clients/conversation/transfer-sheet';
import { useConversation } from '@/components/clients/conversation/use-conversation';
import { WithCustomer } from '@/components/clients/with-customer';
import { useMe } from '@/hooks/use-services';
import { useThreads } from '@/hooks/use-threads';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

function WholeHistory({
  customer,
  openedId,
}: {
  customer: Customer;
  openedId?: string;
}): ReactElement {
  const me = useMe();
  const threads = useThreads(customer);
  const [chosenId, setChosenId] = useState(openedId);
  const [transferring, setTransferring] = useState(false);
  const thread =
    threads.find(({ id }) => id === chosenId) ??
    threads.find(({ assigneeId }) => assigneeId === me.id) ??
    threads.find(({ readable }) => readable) ??
    threads[0];
  // Once made, the choice stays: the composer must not change channel under the user's hands.
  if (thread && thread.id !== chosenId) setChosenId(thread.id);
  const conversation = useConversation(thread);
  const status = thread?.assigneeId ? 'private' : conversation?.status;

  return (
    <Screen
      layout="bare"
      title={<CustomerTitle customer={customer} thread={thread} status={status} />}
      right={
        <>
          <CallButton phones={customer.phones} />
          {conversation && (
            <ConversationMenu
              conversation={conversation}
              onTransfer={() => setTransferring(true)}
            />
          )}
        </>
      }
    >
      <ThreadChips threads={threads} chosenId={chosenId} onChoose={setChosenId} />
      <CustomerTimeline {...{ customer, threads, thread, conversation }} />
      {thread && (
        <TransferSheet
          conversationId={thread.id}
          open={transferring && thread.assigneeId === me.id}
          onClose={() => setTransferring(false)}
        />
      )}
    </Screen>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  // A notification can turn the open screen to another conversation.
  return (
    <WithCustomer key={conversationId} by="conversation" id={conversationId}>
      {(customer) => <WholeHistory customer={customer} openedId={conversationId} />}
    </WithCustomer>
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  return (
    <WithCustomer by="customer" id={route.params.customerId}>
      {(customer) => <WholeHistory customer={customer} />}
    </WithCustomer>
  );
}

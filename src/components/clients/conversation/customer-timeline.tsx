import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconLock from '@tabler/icons-react-native/IconLock';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClientConversation } from '@schemas/conversation';
import type { Customer } from '@schemas/customer';
import { customerHasSeen, type Message } from '@schemas/message';
import { Timeline } from '@/components/chat/timeline';
import { EmptyState } from '@/components/ui/empty-state';
import { useCustomerTitle } from '@/hooks/use-customer-title';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useMe } from '@/hooks/use-services';
import type { Thread } from '@/hooks/use-threads';
import { CallEntry } from './call-entry';
import { messageFooter } from './message-footer';
import { MessageHeader } from './message-header';
import { StandingBar } from './standing-bar';
import { SystemMessage } from './system-message';
import { useHistory } from './use-history';

interface CustomerTimelineProps {
  customer: Customer;
  threads: Thread[];
  /** The one that the composer writes to. A customer who has only called has none. */
  thread?: Thread;
  conversation?: ClientConversation;
}

const isReply = ({ authorType }: Message): boolean => authorType === 'employee';

/** Whether a message follows one of the same conversation and day. An unsent one follows the latest. */
function continues(message: Message, newestFirst: Message[]): boolean {
  const before = newestFirst[newestFirst.findIndex(({ id }) => id === message.id) + 1];
  return (
    before?.conversationId === message.conversationId && isSameDay(before.sentAt, message.sentAt)
  );
}

export function CustomerTimeline({
  customer,
  threads,
  thread,
  conversation,
}: CustomerTimelineProps): ReactElement {
  const { t } = useTranslation('inbox');
  const [me, nameOf, titleOf] = [useMe(), useEmployeeName(), useCustomerTitle()];
  const readableIds = threads.filter(({ readable }) => readable).map(({ id }) => id);
  const { window, calls } = useHistory(customer.id, readableIds);
  const threadOf = (message: Message): Thread | undefined =>
    threads.find(({ id }) => id === message.conversationId);
  const bubbles = window.items.filter(({ authorType }) => authorType !== 'system');

  return (
    <Timeline
      window={window}
      destination={{
        kind: 'client',
        conversationId: thread?.id ?? '',
        maxBytes: conversation?.maxReplyBytes,
      }}
      unsentIn={threads.map(({ id }) => id)}
      entries={calls.map((call) => ({
        id: call.id,
        at: call.startedAt,
        element: <CallEntry call={call} />,
      }))}
      authorName={(message) => (isReply(message) ? nameOf(message.authorId) : titleOf(customer))}
      showsAuthor={isReply}
      isOutgoing={isReply}
      mayQuote={customerHasSeen}
      renderSystem={(message) => <SystemMessage message={message} />}
      renderHeader={(message) => (
        <MessageHeader
          message={message}
          thread={
            threads.length > 1 && !continues(message, bubbles) ? threadOf(message) : undefined
          }
        />
      )}
      renderFooter={(message) => messageFooter(message, threadOf(message)?.assigneeId === me.id)}
      blocked={
        thread?.assigneeId !== me.id && <StandingBar thread={thread} conversation={conversation} />
      }
      empty={
        thread ? (
          <EmptyState
            icon={IconLock}
            accent="info"
            title={t('timeline.private')}
            text={t('timeline.privateHint')}
          />
        ) : (
          <EmptyState
            icon={IconHistory}
            title={t('timeline.empty')}
            text={t('timeline.emptyHint')}
          />
        )
      }
    />
  );
}

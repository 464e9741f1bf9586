import { IconAccessPoint, IconChevronUp, IconMessage, IconPhoneX } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import type { RegistrationState } from '@schemas/sip-account';
import type { SystemRequest } from '@/platform/system-calls';
import { Button } from '../../../dashboard/src/ui/button';
import type { HandsetCommand } from '../../browser/remote-control';
import { CallNotice } from './call-notices';
import { Notice } from './notice';
import type { HandsetRemote } from './use-handset';

const LINE_TEXTS: Record<RegistrationState, string> = {
  registered: 'Ready for calls',
  registering: 'Connecting the line…',
  unregistered: 'Connecting the line…',
  failed: 'Line not registered – retrying',
};

export function Shade({
  view,
  send,
  onClose,
}: HandsetRemote & { onClose: () => void }): ReactElement {
  const tap = (command: HandsetCommand) => () => {
    send(command);
    onClose();
  };
  const ask = (request: SystemRequest): (() => void) => tap({ type: 'tap-call', request });

  return (
    <section className="shade" aria-label="Notification shade">
      {view.cards.map((card) => (
        <CallNotice key={card.callId} card={card} send={send} onTap={ask({ type: 'show-call' })} />
      ))}
      {view.permissions.notifications === 'granted' ? (
        <>
          {view.missed.map(({ id, remoteNumber: number }) => (
            <Notice
              key={id}
              icon={IconPhoneX}
              fill="danger"
              title={view.names[id] ?? number}
              text="Missed call"
              onTap={ask({ type: 'show-missed' })}
            >
              {/\d/.test(number) && (
                <Button
                  variant="outline"
                  label="Call back"
                  onClick={ask({ type: 'call-back', number })}
                />
              )}
            </Notice>
          ))}
          {view.messages.map((message) => (
            <Notice
              key={message.conversationId}
              icon={IconMessage}
              fill="info"
              title={message.title}
              text={message.body}
              onTap={tap({ type: 'tap-message', message })}
            />
          ))}
          {view.backgroundService ? (
            <Notice
              icon={IconAccessPoint}
              fill="neutral"
              title="Offhook"
              text={LINE_TEXTS[view.line]}
            />
          ) : (
            <p>No notifications</p>
          )}
        </>
      ) : (
        <p>Notifications are off for Offhook</p>
      )}
      <Button variant="ghost" icon={IconChevronUp} label="Close the shade" onClick={onClose} />
    </section>
  );
}

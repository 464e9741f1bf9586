import { IconLockOpen, IconUser } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { initialsOf } from '@/utils/initials';
import { Wordmark } from '../../../dashboard/src/shell/wordmark';
import { Button } from '../../../dashboard/src/ui/button';
import type { CallButton, CallCard } from '../../browser/system/call-cards';
import { CALL_BUTTONS } from './call-buttons';
import { CallNotice, CallStatus } from './call-notices';
import { Clock } from './status-bar';
import type { HandsetRemote } from './use-handset';

function FullScreenCall({
  card,
  send,
}: Pick<HandsetRemote, 'send'> & { card: CallCard }): ReactElement {
  const row = (buttons: CallButton[]): ReactElement => (
    <div className="round-buttons">
      {buttons.map((button) => {
        const { icon: Icon, variant, lit } = CALL_BUTTONS[button];
        return (
          <button
            key={button}
            type="button"
            className={lit ? 'lit' : variant}
            onClick={() => send({ type: 'press', button, callId: card.callId })}
          >
            <Icon aria-hidden size={24} />
            {button}
          </button>
        );
      })}
    </div>
  );
  return (
    <div className="full-screen-call" role="group" aria-label="Full-screen call">
      <span aria-hidden className="portrait">
        {initialsOf(card.title) || <IconUser size={40} />}
      </span>
      <h3>{card.title}</h3>
      <p>
        <CallStatus {...card} />
      </p>
      {row(card.toggles)}
      {row(card.main)}
    </div>
  );
}

/** It shows calls and their controls. Everything else needs an unlock. */
export function LockScreen({ view, send, change }: HandsetRemote): ReactElement {
  const card = view.cards.find(({ rings }) => rings) ?? view.cards[0];
  const fullScreen = card && view.permissions.fullScreen === 'granted';
  const waiting = view.missed.length + view.messages.length;
  return (
    <section className="cover" aria-label="Lock screen">
      {fullScreen ? (
        <FullScreenCall card={card} send={send} />
      ) : (
        <div className="clock">
          <Clock />
          {waiting > 0 && <p>{waiting === 1 ? '1 notification' : `${waiting} notifications`}</p>}
          {card && <CallNotice card={card} send={send} />}
        </div>
      )}
      <Button
        variant="ghost"
        icon={IconLockOpen}
        label="Unlock"
        onClick={() => change({ locked: false })}
      />
    </section>
  );
}

export function HomeScreen({
  view,
  send,
  change,
  inert,
}: HandsetRemote & { inert: boolean }): ReactElement {
  const open = (): void => change({ app: 'open' });
  return (
    <section className="cover" aria-label="Home screen" inert={inert}>
      <div className="clock">
        <Clock />
      </div>
      <button type="button" className="launcher" aria-label="Open Offhook" onClick={open}>
        <Wordmark />
      </button>
      <p>
        {view.app === 'killed'
          ? 'Offhook is not running and its line is gone. A push wakes it.'
          : 'Offhook runs in the background, with no screen.'}
      </p>
      <div className="heads-up" hidden={inert}>
        {view.cards.map((card) => (
          <CallNotice key={card.callId} card={card} send={send} onTap={open} />
        ))}
      </div>
    </section>
  );
}

import { IconAntennaBars5, IconPhone } from '@tabler/icons-react';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/use-now';
import { formatDuration } from '@/utils/dates';
import { Button } from '../../../dashboard/src/ui/button';
import type { CallCard } from '../../browser/system/call-cards';
import { CALL_BUTTONS } from './call-buttons';
import { Notice } from './notice';
import type { HandsetRemote } from './use-handset';

export function CallStatus({ status, connectedAt }: CallCard): string {
  const now = useNow(500);
  if (!connectedAt) return status;
  return `${status} · ${formatDuration(Math.max(0, Math.floor((now - connectedAt) / 1000)))}`;
}

type CallNoticeProps = Pick<HandsetRemote, 'send'> & { card: CallCard; onTap?: () => void };

export function CallNotice({ card, send, onTap }: CallNoticeProps): ReactElement {
  // A call notification has room for three buttons, so it goes without mute.
  const toggles = card.toggles.filter((button) => button !== 'Mute' && button !== 'Unmute');
  const text = <CallStatus {...card} />;
  return (
    <Notice icon={IconPhone} fill="primary" title={card.title} text={text} onTap={onTap}>
      {[...card.main, ...toggles].map((button) => (
        <Button
          key={button}
          label={button}
          variant={CALL_BUTTONS[button].variant}
          onClick={() => send({ type: 'press', button, callId: card.callId })}
        />
      ))}
    </Notice>
  );
}

export function CellularNotice({ view, send }: HandsetRemote): ReactElement | null {
  if (view.cellular === 'none') return null;
  const ringing = view.cellular === 'ringing';
  return (
    <div className="heads-up">
      <Notice
        icon={IconAntennaBars5}
        fill="info"
        title="Cellular call"
        text={ringing ? 'Ringing on the personal number' : 'In progress'}
      >
        <Button
          variant="danger"
          label={ringing ? 'Decline' : 'Hang up'}
          onClick={() => send({ type: 'cellular', call: 'none' })}
        />
        {ringing && (
          <Button label="Answer" onClick={() => send({ type: 'cellular', call: 'answered' })} />
        )}
      </Notice>
    </div>
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useNow } from '@/hooks/use-now';
import { Button } from '../../../dashboard/src/ui/button';
import type { CallButton } from '../../browser/system/call-cards';
import { Meter } from '../controls';
import { CALL_BUTTONS } from '../handset/call-buttons';
import type { PlainPhone } from './plain-phone';

const STATES = {
  idle: 'Ended',
  calling: 'Calling…',
  ringing: 'Incoming call',
  connected: 'Connected, sending a tone',
  held: 'You have been put on hold',
};

export function OutsideCall({ phone }: { phone: PlainPhone }): ReactElement {
  const { state, holding, from, to, digits } = useStore(phone.store);
  // Redraws the meter.
  useNow(100);
  const button = (label: CallButton, onClick: () => void): ReactElement => {
    const { icon, variant } = CALL_BUTTONS[label];
    return <Button icon={icon} variant={variant} label={label} onClick={onClick} />;
  };
  const answered = state === 'connected' || state === 'held';

  return (
    <>
      <div className="outside-call" role="status" data-state={state}>
        <h3>
          {from} → {to}
        </h3>
        {holding ? 'Holding the call' : STATES[state]}
      </div>
      {answered && (
        <dl className="readings">
          <dt>Hears</dt>
          <dd>
            <Meter label="What the outside phone hears" level={phone.level()} />
          </dd>
          <dt>Keys received</dt>
          <dd>{digits || 'None'}</dd>
        </dl>
      )}
      {state === 'ringing' ? (
        <div className="notice-buttons">
          {button('Decline', () => phone.hangUp())}
          <Button variant="outline" label="Busy" onClick={() => phone.hangUp(486)} />
          {button('Answer', () => phone.answer())}
        </div>
      ) : (
        <div className="notice-buttons">
          {answered && button(holding ? 'Resume' : 'Hold', () => phone.setHeld(!holding))}
          {button('Hang up', () => phone.hangUp())}
        </div>
      )}
    </>
  );
}

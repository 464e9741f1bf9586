import { IconChevronDown, IconPhone, IconPhoneCall } from '@tabler/icons-react';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { User } from '@schemas/user';
import { Badge } from '../../../dashboard/src/ui/badge';
import { Button } from '../../../dashboard/src/ui/button';
import { Card } from '../../../dashboard/src/ui/card';
import { Field } from '../controls';
import { OutsideCall } from './outside-call';
import { createPlainPhone } from './plain-phone';
import type { Roster } from '../roster';

const TONE_HERTZ = 600;

/** Where JsSIP's own word for an ending is not plain. */
const ENDINGS: Record<string, string> = {
  Terminated: 'Ended',
  Canceled: 'Cancelled',
  Rejected: 'Declined',
  'RTP Timeout': 'Connection lost',
};

interface OutsidePhoneProps {
  roster: Roster;
  suggested: User | undefined;
  onRing: () => void;
}

export function OutsidePhone({ roster, suggested, onRing }: OutsidePhoneProps): ReactElement {
  const [phone] = useState(() => createPlainPhone(roster.outside, TONE_HERTZ));
  const { registered, state, ending } = useStore(phone.store);
  const [from, setFrom] = useState('+7 495 555-01-17');
  const [picked, setPicked] = useState<string>();
  const extension = picked ?? (suggested ?? roster.staff[0])?.extension ?? '';

  const announce = useEffectEvent(onRing);
  useEffect(() => {
    if (state === 'ringing') announce();
  }, [state]);

  const note = registered ? ending && (ENDINGS[ending] ?? ending) : 'No PBX';
  return (
    <Card
      title="Outside phone"
      icon={IconPhoneCall}
      fill="info"
      aside={note && <Badge label={note} fill={registered ? 'neutral' : 'danger'} />}
    >
      {state === 'idle' ? (
        <form
          className="stack"
          onSubmit={(event) => {
            event.preventDefault();
            phone.call(extension, from.replace(/[^\d+]/g, '') || 'anonymous');
          }}
        >
          <Field label="From any number">
            <input
              type="tel"
              placeholder="Withheld"
              value={from}
              onChange={({ target }) => setFrom(target.value)}
            />
          </Field>
          <Field label="To">
            <select value={extension} onChange={({ target }) => setPicked(target.value)}>
              {roster.staff.map((user) => (
                <option key={user.id} value={user.extension}>
                  {user.extension} · {user.displayName}
                </option>
              ))}
            </select>
            <IconChevronDown aria-hidden size={16} className="chevron" />
          </Field>
          <Button
            type="submit"
            icon={IconPhone}
            label={`Call ${extension}`}
            disabled={!registered}
          />
          <p className="hint">It also rings when an employee dials any outside number.</p>
        </form>
      ) : (
        <OutsideCall phone={phone} />
      )}
    </Card>
  );
}

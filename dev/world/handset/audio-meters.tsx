import type { ReactElement } from 'react';
import type { HandsetView } from '../../browser/remote-control';
import { Meter } from '../controls';
import { BUILT_IN_LOOKS, HEADSET_LOOKS } from './devices';

/** Each bar measures what its device really plays. */
export function AudioMeters({ view }: { view: HandsetView }): ReactElement {
  const plugged = HEADSET_LOOKS.filter(({ id }) => view.headsets.includes(id));
  return (
    <div className="meters" role="group" aria-label="Where the audio plays">
      {[...BUILT_IN_LOOKS, ...plugged].map(({ id, label }) => (
        <div key={id} className={view.levels[id] ? 'sounding' : undefined}>
          {label}
          <Meter label={label} level={view.levels[id] ?? 0} />
        </div>
      ))}
    </div>
  );
}

import type { ComponentProps, VNode } from 'preact';
import { useState } from 'preact/hooks';
import { isFullAddress } from '@schemas/mail-address';
import { MAX_DETAIL_LENGTH } from '@schemas/web-chat';
import type { Saved } from '../chat/saved';
import { words } from '../words';

export function Welcome({ saved }: { saved: Saved }): VNode {
  function hasSlip(): boolean {
    const address = saved.get('email').trim();
    return address !== '' && !isFullAddress(address);
  }
  const [showsSlip, setShowsSlip] = useState(hasSlip);

  const field = (detail: 'name' | 'email'): ComponentProps<'input'> => ({
    autocomplete: detail,
    maxLength: MAX_DETAIL_LENGTH,
    value: saved.get(detail),
    onInput({ currentTarget }) {
      saved.set(detail, currentTarget.value);
      if (!hasSlip()) setShowsSlip(false);
    },
  });

  return (
    <div class="scroller">
      <div class="welcome">
        <h3>{words.greeting}</h3>
        <p class="muted">{words.invitation}</p>
        <label>
          {words.name}
          <input {...field('name')} />
        </label>
        <div>
          <label>
            {words.email}
            <input
              {...field('email')}
              inputMode="email"
              aria-invalid={showsSlip}
              aria-describedby="slip"
              onBlur={() => setShowsSlip(hasSlip())}
            />
          </label>
          <p id="slip" class="slip" aria-live="polite">
            {showsSlip && words.emailInvalid}
          </p>
        </div>
      </div>
    </div>
  );
}

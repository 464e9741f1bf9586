import type { VNode } from 'preact';
import { MAX_DETAIL_LENGTH } from '@schemas/web-chat';
import type { Saved } from '../chat/saved';
import { words } from '../words';

export function Welcome({ saved }: { saved: Saved }): VNode {
  return (
    <div class="scroller">
      <div class="welcome">
        <h3>{words.greeting}</h3>
        <p class="muted">{words.invitation}</p>
        {(['name', 'email'] as const).map((detail) => (
          <label key={detail}>
            {words[detail]}
            <input
              autocomplete={detail}
              inputMode={detail === 'email' ? 'email' : 'text'}
              maxLength={MAX_DETAIL_LENGTH}
              value={saved.get(detail)}
              onInput={({ currentTarget }) => saved.set(detail, currentTarget.value)}
            />
          </label>
        ))}
      </div>
    </div>
  );
}

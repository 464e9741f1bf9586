import { createStore } from 'zustand/vanilla';
import type { Foreground } from '@/platform/foreground';
import { phoneForeground } from '@/platform/phone/foreground';
import { handsetSettings } from './handset';

function isActive(): boolean {
  const { app, locked } = handsetSettings.getState();
  return app === 'open' && !locked && phoneForeground.isActive();
}

const active = createStore(isActive);
phoneForeground.subscribe(() => active.setState(isActive()));
handsetSettings.subscribe(({ permissions, contacts }, before) => {
  // On a phone these are changed in another app, so the user has been away and come back.
  if (permissions !== before.permissions || contacts !== before.contacts) active.setState(false);
  active.setState(isActive());
});

export const browserForeground: Foreground = { isActive, subscribe: active.subscribe };

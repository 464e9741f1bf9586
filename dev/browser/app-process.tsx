import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { OffhookApp } from '@/create-app';
import { handsetSettings, onHandsetChange } from './handset';

interface AppProcess {
  Screen: ComponentType;
  /** Starts the app unless it is killed, and from then on follows the handset's `app` setting. */
  boot(): void;
  /** What a push does to a killed app: its services start, with no screen. */
  wake(): void;
}

/** The life of the app on the handset. */
export function createAppProcess(launch: () => OffhookApp): AppProcess {
  const running = createStore<{ app: OffhookApp | null }>(() => ({ app: null }));

  function follow(): void {
    const state = handsetSettings.getState().app;
    if (running.getState().app) {
      // Only a new page is free of the app's timers, listeners and connections.
      if (state === 'killed') location.reload();
    } else if (state !== 'killed') {
      const app = launch();
      running.setState({ app });
      if (state === 'background') void app.sync();
    }
  }

  return {
    Screen() {
      const { app } = useStore(running);
      const open = useStore(handsetSettings, (settings) => settings.app === 'open');
      return app && open ? <app.App /> : null;
    },
    boot() {
      onHandsetChange('app', follow);
      follow();
    },
    wake() {
      if (handsetSettings.getState().app === 'killed') {
        handsetSettings.setState({ app: 'background' });
      }
    },
  };
}

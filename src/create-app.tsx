import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PhoneContext } from '@/hooks/use-services';
import { Root } from '@/navigation/root';
import type { Platform } from '@/platform';
import { createPhone } from '@/services/phone';
import { startSession } from '@/services/session/session';

export interface OffhookApp {
  App: ComponentType;
  /** The task with no screen, for boot, a push, a call's end and the periodic timer. */
  sync: () => Promise<void>;
}

/** Starts the services at once: the line must ring whether or not a screen is ever mounted. */
export function createApp(platform: Platform): OffhookApp {
  const phone = createPhone(platform);
  const services = { ...phone, session: startSession(phone) };
  return {
    App: () => (
      <PhoneContext value={services}>
        <I18nextProvider i18n={phone.i18n}>
          <Root />
        </I18nextProvider>
      </PhoneContext>
    ),
    sync: () => services.session.sync(),
  };
}

import type { TelephonyEvents, TelephonyModule } from '../../../modules/telephony/types';
import type { Unsubscribe } from '../subscription';

export function listen<Name extends keyof TelephonyEvents>(
  telephony: Pick<TelephonyModule, 'addListener'>,
  name: Name,
  listener: (event: TelephonyEvents[Name]) => void,
): Unsubscribe {
  const subscription = telephony.addListener(name, listener);
  return () => subscription.remove();
}

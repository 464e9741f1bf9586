import { useEffect, useState } from 'react';
import type { WindowState } from '@/services/chat/message-window';

const FLASH_MS = 1800;

/** The message that was just jumped to. Its moment starts once it is loaded. */
export function useFlash({ focus, items }: WindowState): string | undefined {
  const [faded, setFaded] = useState<WindowState['focus']>(null);
  const loaded = items.some(({ id }) => id === focus?.id);
  useEffect(() => {
    if (!loaded) return;
    const timer = setTimeout(() => setFaded(focus), FLASH_MS);
    return () => clearTimeout(timer);
  }, [focus, loaded]);
  return focus === faded ? undefined : focus?.id;
}

import { useEffect, useState } from 'react';
import { mayLeave } from '../lib/leaving';

/** The address after `#`, which lets any static host serve the dashboard without rewrites. */
export function useRoute(): string {
  const [route, setRoute] = useState(location.hash.slice(1));
  useEffect(() => {
    function follow({ oldURL }: HashChangeEvent): void {
      if (!mayLeave()) return history.pushState(null, '', oldURL);
      setRoute(location.hash.slice(1));
      scrollTo(0, 0);
    }
    addEventListener('hashchange', follow);
    return () => removeEventListener('hashchange', follow);
  }, []);
  return route;
}

import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { Keyboard } from 'react-native';

interface CallRoute {
  isShown(): boolean;
  /** `done` names a screen that has served its purpose and should not be returned to. */
  show(done?: 'Dialer'): void;
  remove(): void;
}

/** Moves the one call screen within the stack, leaving the others and what was typed in them. */
export function useCallRoute(): CallRoute {
  const root = useContext(NavigationContainerRefContext);
  return useMemo(() => {
    const isShown = (): boolean => root?.getCurrentRoute()?.name === 'Call';

    function drop(...names: (string | undefined)[]): void {
      const state = root?.getRootState();
      const routes = state?.routes.filter((route) => !names.includes(route.name));
      if (!state || !routes || routes.length === state.routes.length) return;
      root?.reset({ ...state, routes, index: routes.length - 1 });
    }

    return {
      isShown,
      remove: () => drop('Call'),
      show(done) {
        if (isShown()) return;
        Keyboard.dismiss();
        drop('Call', done);
        root?.navigate('Call');
      },
    };
  }, [root]);
}

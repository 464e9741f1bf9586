import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SchemeContext } from '@/lib/theme';

type Layers = Record<string, ReactElement>;

const LayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => undefined);

/**
 * Draws a screen's overlays above it. A native modal would lie over every screen, hiding an
 * incoming call, and iOS cannot open a picker or another modal while one closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>({});
  const shown = Object.values(layers);
  return (
    <LayersContext value={setLayers}>
      <View
        // If this view came and went, the screen inside would lose its scroll position.
        collapsable={false}
        importantForAccessibility={shown.length > 0 ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
      {shown}
    </LayersContext>
  );
}

/**
 * A dialog that covers the whole of its screen. The host draws the children one commit later, so
 * they see only its contexts, and a text input must keep its state inside, as `FormField` does.
 */
export function Overlay({ label, children }: { label: string; children: ReactNode }): null {
  const id = useId();
  const setLayers = useContext(LayersContext);
  const scheme = useContext(SchemeContext);

  useLayoutEffect(() => {
    const layer = (
      <View key={id} role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
        <SchemeContext value={scheme}>{children}</SchemeContext>
      </View>
    );
    setLayers((layers) => ({ ...layers, [id]: layer }));
  }, [id, setLayers, scheme, label, children]);
  useLayoutEffect(() => () => setLayers(({ [id]: closed, ...rest }) => rest), [id, setLayers]);
  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;

interface ZoomablePhotoProps {
  uri: string;
  name: string;
  onError: () => void;
}

/** Pinch or double-tap to zoom, drag to move. */
export function ZoomablePhoto({ uri, name, onError }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function keptInView(offset: number, side: number): number {
    'worklet';
    const slack = (side * (zoom.get() - 1)) / 2;
    return clamp(offset, -slack, slack);
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.set(keptInView(x.get() + changeX, width));
      y.set(keptInView(y.get() + changeY, height));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoom.set(withTiming(zoom.get() > 1 ? 1 : TAP_ZOOM))),
  );
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: keptInView(x.get(), width) },
      { translateY: keptInView(y.get(), height) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, moved]}>
          <Image
            source={uri}
            accessibilityLabel={name}
            contentFit="contain"
            cachePolicy="memory"
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });

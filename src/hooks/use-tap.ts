import { useState } from 'react';
import { createTapFilter, type Tap } from '@/lib/double-tap';

/** What a press reports. A key press may come without `nativeEvent`. */
interface Press {
  timeStamp: number;
  nativeEvent?: { pageX: number; pageY: number };
}

const newControl = createTapFilter();

/** An `onPress` that ignores the second half of a double tap whose first half put it on screen. */
export function useTap(onTap: () => void): (press: Press) => void {
  const [isMeant] = useState(newControl);
  return ({ timeStamp, nativeEvent }) => {
    const tap: Tap = { at: timeStamp, x: nativeEvent?.pageX ?? NaN, y: nativeEvent?.pageY ?? NaN };
    if (isMeant(tap)) onTap();
  };
}

import { useState } from 'react';
import { createTapFilter } from '@/lib/double-tap';

/** What a press reports. A key press may come without `nativeEvent`. */
interface Press {
  timeStamp: number;
  nativeEvent?: { pageX: number; pageY: number; detail?: number };
}

const newControl = createTapFilter();

/** An `onPress` that ignores the second half of a double tap whose first half put it on screen. */
export function useTap(onTap: () => void): (press: Press) => void {
  const [isMeant] = useState(newControl);
  return ({ timeStamp: at, nativeEvent }) => {
    const { pageX: x = NaN, pageY: y = NaN, detail: count } = nativeEvent ?? {};
    if (isMeant({ at, x, y, count })) onTap();
  };
}

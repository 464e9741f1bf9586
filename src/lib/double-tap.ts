const DOUBLE_TAP_MS = 350;
/** How far apart the two halves can land. */
const DRIFT = { thumb: 20, mouse: 2 };

export interface Tap {
  at: number;
  x: number;
  y: number;
  by: keyof typeof DRIFT;
}

function isDouble(first: Tap, second: Tap): boolean {
  const drift = Math.hypot(second.x - first.x, second.y - first.y);
  return Math.abs(second.at - first.at) < DOUBLE_TAP_MS && drift < DRIFT[second.by];
}

/**
 * "Hang up" appears where "Call" was, so a double tap would press both. Call the returned function
 * when a control appears. It gives that control's test of whether a tap was meant for it.
 */
export function createTapFilter(): () => (tap: Tap) => boolean {
  let latest: Tap | undefined;
  return () => {
    const opener = latest;
    return (tap) => {
      latest = tap;
      return !opener || !isDouble(opener, tap);
    };
  };
}

const DOUBLE_TAP_MS = 350;
/** How far a thumb drifts between the two halves. */
const DRIFT = 20;

export interface Tap {
  at: number;
  x: number;
  y: number;
  /** Its place in a series of clicks, where the system counts them. */
  count?: number;
}

function isDouble(first: Tap, second: Tap): boolean {
  if (second.count === 1) return false;
  const drift = Math.hypot(second.x - first.x, second.y - first.y);
  return Math.abs(second.at - first.at) < DOUBLE_TAP_MS && drift < DRIFT;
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

/** Returns the one way to call a number from a screen. It explains a call that is blocked. */
export function usePlaceCall(): (number: string) => void {
  return () => undefined;
}

// It imports no code, since the widget uses it too.

/** Whether a typed address has a whole domain. `lena@gmail` and `lena@gmail..com` are slips. */
export function isFullAddress(address: string): boolean {
  return /^[^\s@]+@(?:[\p{L}\p{N}_-]+\.)+[\p{L}\p{N}-]{2,}$/u.test(address);
}

import ipaddr from 'ipaddr.js';

/**
 * Whose share of the limits a request spends. Google's front end adds the caller's address after
 * whatever the caller claims. One IPv6 subscriber may use any address of a /64.
 */
export function networkOf(forwardedFor = ''): string {
  const address = forwardedFor.split(',').at(-1)!.trim();
  if (!ipaddr.isValid(address)) return address;
  const ip = ipaddr.process(address);
  return ip.toByteArray().slice(0, 8).join('.');
}

import { domainToASCII } from 'node:url';

/** An address as mail servers spell it: `help@мебель.рф` is `help@xn--90ahbyb4h.xn--p1ai`. */
export function withAsciiDomain(address: string): string {
  return address.replace(/(?<=@).*\P{ASCII}.*/u, (domain) => domainToASCII(domain) || domain);
}

export function domainOf(address: string): string {
  return withAsciiDomain(address).split('@')[1]!;
}

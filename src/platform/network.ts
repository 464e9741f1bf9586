import type { Unsubscribe } from './subscription';

export interface NetworkState {
  online: boolean;
  /** Changes whenever the phone moves to another network or address. */
  path: string;
}

export interface Network {
  /** Reports the present state soon after subscribing, then every change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

import type { StackContext } from '../stack/context';
import type { Certificate } from './certificate';
import type { Correspondence } from './correspondence';
import type { Customer, Draft, OutsideMessage } from './outside';

/** Starts a provider's server, and returns how a customer writes to a company through it. */
export type StartStandIn = (
  context: StackContext,
  certificate: Certificate,
  threadOf: Correspondence,
) => Promise<(customer: Customer, draft: Draft) => Promise<OutsideMessage>>;

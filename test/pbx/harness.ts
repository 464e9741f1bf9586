import type { ContractCase, Harness } from '../engine-contract/harness';
import { HostedEngine } from './hosted-engine';
import type { Kamailio } from './lab/kamailio';
import { PHONE_PLACE, type Lab } from './lab/lab';
import { LINPHONEC } from './lab/peer-kinds';

export interface LabHarness extends Harness {
  pbx: Kamailio;
  lab: Lab;
  hosted: HostedEngine;
  /** A far end that runs the same engine. */
  secondEngine(): HostedEngine;
}

export type LabCase = ContractCase<LabHarness>;

/** `host` is the command line of the Kotlin or the Swift host. */
export function labHarness(lab: Lab, host: string[]): LabHarness {
  const hosted = new HostedEngine(lab.network, host, PHONE_PLACE);
  return {
    lab,
    hosted,
    engine: hosted.engine,
    account: hosted.account,
    pbx: lab.pbx,
    farEnd: () => lab.peer(LINPHONEC),
    secondEngine: () => new HostedEngine(lab.network, host, lab.farPlace()),
    hearsTone: () => hosted.hearsTone(),
  };
}

import { CALL_CASES } from './call-cases';
import { DETACHED_CASES } from './detached-cases';
import type { ContractCase } from './harness';
import { IN_CALL_CASES } from './in-call-cases';
import { LINE_CASES } from './line-cases';
import { PUSH_CASES } from './push-cases';

/** What every `SipEngine` must do, on any PBX. */
export const CONTRACT_CASES: ContractCase[] = [
  ...LINE_CASES,
  ...CALL_CASES,
  ...IN_CALL_CASES,
  ...PUSH_CASES,
  ...DETACHED_CASES,
];

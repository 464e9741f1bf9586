import type { SipEngine } from '@/platform/sip-engine';
import type { SipAccount } from '@schemas/sip-account';

/** Every phone of a harness sends a steady tone in place of its microphone. */
export interface Ear {
  /** Listens for a moment, and tells whether the other side's tone was there. */
  hearsTone(): Promise<boolean>;
}

/** `held` means that the other side has put it on hold. */
export type FarEndState = 'idle' | 'calling' | 'ringing' | 'connected' | 'held';

/** Another registered phone on the same PBX. It rings (180) until told what to do. */
export interface FarEnd extends Ear {
  number: string;
  call(number: string): Promise<void>;
  answer(): Promise<void>;
  /** Cancels, declines with 603 or ends. */
  hangUp(): Promise<void>;
  setHeld(held: boolean): Promise<void>;
  state(): Promise<FarEndState>;
  /** The number that its latest incoming call showed. */
  callerNumber(): Promise<string | null>;
  /** Every keypad digit that it has received. */
  digits(): Promise<string>;
}

/** What the PBX posts to its webhook. */
export interface PbxNotice {
  event: 'incoming' | 'answered' | 'ended';
  callId: string;
  extension: string;
  from: string;
}

/** It refuses the number 999 with 404. */
export interface Pbx {
  /** Closes every connection, forgets every registration and stops listening. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** From now on nothing passes over the engine's present connection, and it is not closed. */
  silenceConnection(): Promise<void>;
  /** How many REGISTER requests of the engine's account it has accepted, renewals included. */
  registrations(): Promise<number>;
  /** The seconds that the latest REGISTER request of the engine's account asked for. */
  requestedExpiry(): Promise<number>;
  /** How many requests carried a wrong password. */
  refusals(): Promise<number>;
  notices(): Promise<PbxNotice[]>;
}

/** A new one serves each case. */
export interface Harness extends Ear {
  /** Not started, and with an empty journal. */
  engine: SipEngine;
  /** Its `username` is its extension. */
  account: SipAccount;
  pbx: Pbx;
  /** Each call brings up one more phone. A case asks for three at most. */
  farEnd(): Promise<FarEnd>;
}

/** A runner makes one test of each case. */
export interface ContractCase<H extends Harness = Harness> {
  title: string;
  run(harness: H): Promise<void>;
}

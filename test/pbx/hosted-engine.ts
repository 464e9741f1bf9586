import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { EngineEvent, SipEngine } from '@/platform/sip-engine';
import type { SipAccount } from '@schemas/sip-account';
import { fixture } from './lab/fixtures';
import { hearsOtherTone } from './lab/hearing';
import { accountOf } from './lab/kamailio';
import type { Network } from './lab/network';
import type { PeerPlace } from './lab/peer';
import type { Program } from './lab/program';

type Reply = { id: number; result?: unknown; error?: string };
type Message = Reply | { event: EngineEvent };

/** A native engine in a process of its own, reached through lines of JSON. */
export class HostedEngine {
  readonly engine: SipEngine;
  readonly account: SipAccount;
  program: Program;
  /** Its home: everything that it writes is here. */
  readonly folder: string;
  private readonly listeners = new Set<(event: EngineEvent) => void>();
  private readonly waiting = new Map<number, (reply: Reply) => void>();
  private requests = 0;

  /** `host` is the command line of the Kotlin or the Swift host. */
  constructor(
    private readonly network: Network,
    readonly host: string[],
    private readonly place: PeerPlace,
  ) {
    this.folder = path.join(network.folder, `${place.extension}-engine`);
    mkdirSync(this.folder);
    this.account = accountOf(place.extension);
    this.program = this.launch();
    const subscribe: SipEngine['subscribe'] = (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    };
    // The host takes every other method by its name.
    this.engine = new Proxy({} as SipEngine, {
      get: (_, name: string) =>
        name === 'subscribe' ? subscribe : (...args: unknown[]) => this.request(name, ...args),
    });
  }

  /** Also reaches what a host offers beyond the engine. */
  request<Result>(name: string, ...args: unknown[]): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.wasShutDown) return;
      const id = ++this.requests;
      this.program.type(JSON.stringify({ id, name, args }));
      this.waiting.set(id, ({ result, error }) => {
        this.waiting.delete(id);
        if (error) reject(new Error(`${name}: ${error}`));
        else resolve((result ?? undefined) as Result);
      });
    });
  }

  hearsTone(): Promise<boolean> {
    return hearsOtherTone(path.join(this.folder, 'heard.wav'), this.place.toneHz);
  }

  /** As when the system kills the app and starts it again. Only its files are left. */
  async relaunch(): Promise<void> {
    await new Promise<void>((resolve) => this.program.once('exit', resolve).kill());
    this.program = this.launch();
  }

  /** By the lab, not by a crash. Requests then stay unanswered, or the app would repeat them for ever. */
  private get wasShutDown(): boolean {
    return this.program.outcome === 'SIGKILL';
  }

  private launch(): Program {
    const journal = path.join(this.folder, 'journal');
    const sound = [fixture(`${this.place.toneHz}.wav`), path.join(this.folder, 'heard.wav')];
    return this.network
      .run(this.place.side, 'engine', [...this.host, journal, ...sound], this.folder)
      .on('line', (text) => {
        if (text.startsWith('{')) this.receive(JSON.parse(text) as Message);
      })
      .on('exit', () => {
        if (this.wasShutDown) return;
        const error = `the engine has ended with ${this.program.outcome}`;
        this.waiting.forEach((settle, id) => settle({ id, error }));
      });
  }

  private receive(message: Message): void {
    if ('event' in message) this.listeners.forEach((listener) => listener(message.event));
    else this.waiting.get(message.id)?.(message);
  }
}

import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { FarEnd, FarEndState } from '../../engine-contract/harness';
import { hearsOtherTone } from './hearing';
import type { Network, Side } from './network';
import type { Program } from './program';

export interface PeerPlace {
  side: Side;
  extension: string;
  toneHz: number;
}

/** How to set up, drive and read one make of console softphone. */
export interface PeerKind {
  name: string;
  files(place: PeerPlace): Record<string, string>;
  command: string[];
  typedAtStart(place: PeerPlace): string[];
  typed: Record<'answer' | 'hangUp' | 'hold' | 'resume', string> & { call(number: string): string };
  /** What it prints on entering a state. */
  states: [FarEndState, RegExp][];
  caller: RegExp;
  digit: RegExp;
  /** The file in its folder that it is recording to. */
  recording(folder: string): string;
}

/** Somebody else's softphone: a far end for the tests, and a rival for the benchmark. */
export class Peer implements FarEnd {
  readonly number: string;
  readonly program: Program;
  private readonly folder: string;
  private current: FarEndState = 'idle';

  constructor(
    network: Network,
    private readonly kind: PeerKind,
    private readonly place: PeerPlace,
  ) {
    this.number = place.extension;
    this.folder = mkdtempSync(path.join(network.folder, `${place.extension}-`));
    for (const [name, text] of Object.entries(kind.files(place))) {
      mkdirSync(path.dirname(path.join(this.folder, name)), { recursive: true });
      writeFileSync(path.join(this.folder, name), text);
    }
    const command = ['stdbuf', '-oL', ...kind.command];
    this.program = network.run(place.side, kind.name, command, this.folder).on('line', (text) => {
      this.current = kind.states.find(([, pattern]) => pattern.test(text))?.[0] ?? this.current;
    });
    for (const line of kind.typedAtStart(place)) this.program.type(line);
  }

  call(number: string): Promise<void> {
    this.current = 'calling';
    return this.type(this.kind.typed.call(number));
  }

  answer(): Promise<void> {
    return this.type(this.kind.typed.answer);
  }

  hangUp(): Promise<void> {
    return this.type(this.kind.typed.hangUp);
  }

  setHeld(held: boolean): Promise<void> {
    return this.type(held ? this.kind.typed.hold : this.kind.typed.resume);
  }

  state(): Promise<FarEndState> {
    return Promise.resolve(this.current);
  }

  callerNumber(): Promise<string | null> {
    return Promise.resolve(this.captured(this.kind.caller).at(-1) ?? null);
  }

  digits(): Promise<string> {
    return Promise.resolve(this.captured(this.kind.digit).join(''));
  }

  hearsTone(): Promise<boolean> {
    const recording = path.join(this.folder, this.kind.recording(this.folder));
    return hearsOtherTone(recording, this.place.toneHz);
  }

  private captured(pattern: RegExp): string[] {
    return this.program.lines.flatMap(({ text }) => pattern.exec(text)?.[1] ?? []);
  }

  private type(line: string): Promise<void> {
    this.program.type(line);
    return Promise.resolve();
  }
}

import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { until } from '../../engine-contract/until';

export interface Line {
  /** On the clock of `performance.now()`. */
  at: number;
  text: string;
}

/** A program running in a network namespace. Its output is kept, and copied to `<folder>/<name>.log`. */
export class Program extends EventEmitter<{ line: [string]; exit: [] }> {
  readonly lines: Line[] = [];
  private readonly child: ChildProcessWithoutNullStreams;

  constructor(
    private readonly name: string,
    namespace: string,
    command: string[],
    folder: string,
  ) {
    super();
    // A process group of its own lets `kill` reach its children too.
    this.child = spawn('ip', ['netns', 'exec', namespace, ...command], {
      cwd: folder,
      detached: true,
      env: { PATH: process.env.PATH, HOME: folder, LANG: 'C.UTF-8' },
    });
    const log = createWriteStream(path.join(folder, `${name}.log`), { flags: 'a' });
    for (const input of [this.child.stdout, this.child.stderr]) {
      createInterface({ input }).on('line', (text) => {
        if (!text) return;
        const at = performance.now();
        this.lines.push({ at, text });
        log.write(`${at.toFixed(0)} ${text}\n`);
        this.emit('line', text);
      });
    }
    this.child.stdin.on('error', (error) => log.write(`${error.message}\n`));
    this.child.on('close', () => {
      log.end();
      this.emit('exit');
    });
  }

  get pid(): number {
    return Number(this.child.pid);
  }

  /** Null while it runs. */
  get outcome(): number | string | null {
    return this.child.exitCode ?? this.child.signalCode;
  }

  type(line: string): void {
    if (this.outcome !== null) throw new Error(`${this.name} has ended with ${this.outcome}`);
    this.child.stdin.write(`${line}\n`);
  }

  matching(pattern: RegExp, since = 0): Line[] {
    return this.lines.filter(({ at, text }) => at >= since && pattern.test(text));
  }

  printed(pattern: RegExp, since = 0, timeoutMs?: number): Promise<Line> {
    const first = (): Line | undefined => this.matching(pattern, since)[0];
    return until(`${this.name} to print ${pattern}`, first, timeoutMs);
  }

  kill(): void {
    try {
      process.kill(-this.pid, 'SIGKILL');
    } catch {
      // It has ended already.
    }
  }
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { STATE_ROOT, type StackContext } from './context';

interface Program {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  /** What a server prints once it is up. Without it, the program is run to its end. */
  ready?: RegExp;
}

/** Runs a program with its output in a log file. It and its children end with the stack. */
export function runProgram(context: StackContext, program: Program): Promise<void> {
  const { name, command, args, cwd, env, ready } = program;
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A group of its own, so that Ctrl-C reaches it once, through the stack.
    detached: true,
  });
  const exited = once(child, 'exit');
  let running = true;
  let interrupted = false;
  const interrupt = (): void => {
    if (running && !interrupted && child.pid) process.kill(-child.pid, 'SIGINT');
    interrupted = true;
  };
  child.on('exit', () => (running = false));
  process.on('exit', interrupt);
  context.onStop(() => {
    interrupt();
    return exited;
  });

  return new Promise((resolve, reject) => {
    let recent = '';
    let up = false;
    const read = (chunk: Buffer): void => {
      appendFileSync(path.join(STATE_ROOT, `${name}.log`), chunk, { flag: recent ? 'a' : 'w' });
      recent = (recent + chunk.toString()).slice(-4000);
      up ||= ready?.test(recent) ?? false;
      if (up) resolve();
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(([code]) => {
      if (code === 0 && !ready) resolve();
      else if (!up) reject(new Error(`The ${name} stopped:\n${recent}`));
      else if (!interrupted) console.error(`The ${name} stopped. See dev/.state/${name}.log.`);
    }, reject);
  });
}

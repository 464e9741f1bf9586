import { execFile, type ExecFileOptions } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a program to its end. A failure throws, with the program's error output. */
export async function runTool(
  program: string,
  args: string[],
  options: ExecFileOptions = {},
): Promise<void> {
  await promisify(execFile)(program, args, { maxBuffer: Infinity, ...options });
}

import type { DiagnosticLog } from '../diagnostics/diagnostic-log';
import type { Shelf } from './saved-data';

/** The values under a prefix, by the rest of their names. One bad value costs no other. */
export async function readAll<Value>(
  shelf: Shelf,
  prefix: string,
  log: DiagnosticLog,
): Promise<Record<string, Value>> {
  const failed = log.failure(`reading ${prefix}`);
  const values: Record<string, Value> = {};
  for (const name of (await shelf.names(prefix).catch(failed)) ?? []) {
    const value = await shelf.read<Value>(name).catch(failed);
    if (value) values[name.slice(prefix.length)] = value;
  }
  return values;
}

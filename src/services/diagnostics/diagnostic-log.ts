const MAX_LINES = 300;

/** What happened lately, for support. Callers write no secret, name, number or message text. */
export interface DiagnosticLog {
  note(event: string): void;
  /** For `.catch(log.failure('what was tried'))`, where a failure needs no other handling. */
  failure(task: string): (error: unknown) => void;
  lines(): string[];
}

/** An error's message may quote what the user typed, so only its code or kind is kept. */
function kindOf(error: unknown): string {
  const { reason, code, name } = Object(error) as Record<string, unknown>;
  return [reason, code, name].find((value) => typeof value === 'string') ?? 'unknown';
}

export function createDiagnosticLog(): DiagnosticLog {
  const lines: string[] = [];
  const note = (event: string): void => {
    lines.push(`${new Date().toISOString()} ${event}`);
    if (lines.length > MAX_LINES) lines.shift();
  };
  return {
    note,
    failure: (task) => (error) => note(`${task} failed: ${kindOf(error)}`),
    lines: () => [...lines],
  };
}

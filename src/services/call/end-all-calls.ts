import type { EndedCall, SipEngine } from '@/platform/sip-engine';

/**
 * Hangs up for a session that is ending, and gives every call that the log has not taken. They
 * stay in the journal, where the same person's next sign-in finds them after a password reset.
 */
export async function endAllCalls(engine: SipEngine): Promise<EndedCall[]> {
  const { calls } = await engine.snapshot();
  await Promise.all(calls.map(({ id }) => engine.hangUp(id)));
  return (await engine.snapshot()).journal;
}

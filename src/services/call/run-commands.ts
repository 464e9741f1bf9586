import type { SipEngine } from '@/platform/sip-engine';
import { createSerial } from '@/utils/serial';
import type { Command } from './state';

/** A tone and the silence after it. Digits sent closer together merge at the far end. */
const DIGIT_MS = 250;

export function createCommandRunner(engine: SipEngine): (command: Command) => Promise<unknown> {
  const inTurn = createSerial();

  async function sendDigits(callId: string, digits: string): Promise<void> {
    for (const [index, digit] of [...digits].entries()) {
      if (index > 0) await new Promise((resolve) => setTimeout(resolve, DIGIT_MS));
      await engine.sendDigit(callId, digit);
    }
  }

  return (command) => {
    if (command[0] === 'sendDigits') return inTurn(() => sendDigits(command[1], command[2]));
    const [name, ...values] = command;
    return Reflect.apply(engine[name], engine, values) as Promise<unknown>;
  };
}

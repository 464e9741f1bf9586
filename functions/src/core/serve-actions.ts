import { onCall, type CallableFunction } from 'firebase-functions/https';
import { z } from 'zod';
import type { Actions, OutputOf, ParsedInputOf } from '@schemas/actions/action';
import type { SignIn } from './callers';
import { refuse } from './refuse';
import type { Server } from './server';

/** One handler per action. It gets an admitted caller and checked input. */
export type Handlers<Served extends Actions, Caller> = {
  [Name in keyof Served]: (
    server: Server,
    caller: Caller,
    input: ParsedInputOf<Served[Name]>,
  ) => Promise<OutputOf<Served[Name]>>;
};

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw refuse('invalid', parsed.error.issues[0]?.path.join('.'));
  return parsed.data;
}

/** A callable that takes `{ action, input }`. No handler can run without both checks. */
export function serveActions<Served extends Actions, Caller>(
  server: Server,
  admit: (server: Server, signIn: SignIn) => Promise<Caller>,
  actions: Served,
  handlers: Handlers<NoInfer<Served>, NoInfer<Caller>>,
): CallableFunction<unknown, Promise<unknown>> {
  const envelope = z.object({ action: z.enum(Object.keys(actions)), input: z.unknown() });

  return onCall({ memory: '512MiB', timeoutSeconds: 300 }, async (request): Promise<unknown> => {
    const caller = await admit(server, request.auth);
    const { action, input } = parseInput(envelope, request.data);
    const name: keyof Served = action;
    const schema: Served[keyof Served]['input'] = actions[name]!.input;
    return handlers[name](server, caller, parseInput(schema, input));
  });
}

import type { z } from 'zod';

/** Something that a client asks the server to do. Forms and the server share its input rules. */
export interface Action<Input extends z.ZodType = z.ZodType, Output = unknown> {
  input: Input;
  /** Never set: it only carries the type of the answer. */
  output?: [Output];
}

export type Actions = Record<string, Action>;
export type InputOf<A extends Action> = z.input<A['input']>;
export type ParsedInputOf<A extends Action> = z.output<A['input']>;
export type OutputOf<A extends Action> = NonNullable<A['output']>[0];

/** Declares an action: `takes(schema).returns<Answer>()`. */
export function takes<Input extends z.ZodType>(
  input: Input,
): { returns: <Output = void>() => Action<Input, Output> } {
  return { returns: () => ({ input }) };
}

/** Why the server said no. Each area adds reasons of its own to the common ones. */
export interface Refusal {
  reason: CommonReason | (string & {});
  /** The input field at fault, so that a form can show the error beside it. */
  field?: string;
}

export type CommonReason =
  | 'offline'
  | 'invalid'
  | 'forbidden'
  | 'not-found'
  | 'too-many'
  | 'expired'
  | 'disabled'
  | 'unknown';

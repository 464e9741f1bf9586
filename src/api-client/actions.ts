import type { EmployeeActions } from '@schemas/actions';
import type { InputOf, OutputOf } from '@schemas/actions/action';
import type { Backend } from './backend';
import { callFunction } from './call-function';

/** Asks the server to do something as the signed-in employee. */
export type Perform = <Name extends keyof EmployeeActions>(
  action: Name,
  input: InputOf<EmployeeActions[Name]>,
) => Promise<OutputOf<EmployeeActions[Name]>>;

export function createPerform({ functions }: Backend): Perform {
  return (action, input) => callFunction(functions, 'employee', { action, input });
}

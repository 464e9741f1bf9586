import { adminActions, employeeActions } from '@schemas/actions';
import { parseInput } from '../../functions/src/core/serve-actions';
import { adminHandlers, employeeHandlers } from '../../functions/src/handlers';
import { testServer } from './company';

const actions = { ...employeeActions, ...adminActions };
const handlers = { ...employeeHandlers, ...adminHandlers };

/** Runs an action in this process, which spares a sign-in and lets a test make parts fail. */
export const act = async (
  caller,
  action: string,
  input: unknown = {},
  server = testServer(),
): Promise<any> => handlers[action](server, caller, parseInput(actions[action].input, input));

/** Why a request was refused, by a handler or through the app's client. */
export const refusal = (request: Promise<unknown>) =>
  request.then(
    () => 'accepted',
    (error) => (error.details ?? error).reason,
  );

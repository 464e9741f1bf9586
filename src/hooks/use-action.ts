import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { EmployeeActions } from '@schemas/actions';
import type { InputOf, OutputOf } from '@schemas/actions/action';
import type { RefusalError } from '@/api-client/refusal-error';
import { showToast } from '@/components/ui/toast';
import { useErrorText } from './use-error-text';
import { useWorkspace } from './use-services';

type Input<Name extends keyof EmployeeActions> = InputOf<EmployeeActions[Name]>;
type Output<Name extends keyof EmployeeActions> = OutputOf<EmployeeActions[Name]>;

/** A server action for a button. A failure shows as a toast unless `onError` takes it. */
export function useAction<Name extends keyof EmployeeActions>(
  name: Name,
  options: Pick<
    UseMutationOptions<Output<Name>, RefusalError, Input<Name>>,
    'onSuccess' | 'onError'
  > = {},
): UseMutationResult<Output<Name>, RefusalError, Input<Name>> {
  const { account } = useWorkspace();
  const errorText = useErrorText();
  return useMutation({
    mutationFn: (input) => account.perform(name, input),
    onError: (error) => showToast(errorText(error), 'danger'),
    ...options,
  });
}

import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RefusalError } from '@/api-client/refusal-error';
import { showToast } from '../ui/toast';
import { useDashboard } from './context';
import { useReasonText } from './reason-text';
import type { ActionName, Input, Output } from './session';

/** The answer of an action that only reads. */
export function useAnswer<Name extends ActionName>(
  name: Name,
  input: Input<Name>,
): UseQueryResult<Output<Name>, RefusalError> {
  const { session } = useDashboard();
  return useQuery({ queryKey: [name, input], queryFn: () => session.administer(name, input) });
}

/** An action for a button. A failure shows as a toast unless `onError` takes it. */
export function useAction<Name extends ActionName>(
  name: Name,
  options: Pick<
    UseMutationOptions<Output<Name>, RefusalError, Input<Name>>,
    'onSuccess' | 'onError'
  > = {},
): UseMutationResult<Output<Name>, RefusalError, Input<Name>> {
  const { session } = useDashboard();
  const queries = useQueryClient();
  const reasonText = useReasonText();
  return useMutation({
    mutationFn: (input) => session.administer(name, input),
    onError: (error) => showToast(reasonText(error.reason), 'danger'),
    // Also after a refusal, which often means that the page is out of date.
    onSettled: () => void queries.invalidateQueries(),
    ...options,
  });
}

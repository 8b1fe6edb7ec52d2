import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '@/components/toasts';

/** A user's action outside a form. It has a pending state, and a failure shows as a toast. */
export function useAction<Input = void, Output = unknown>(
  action: (input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  return useMutation<Output, Error, Input>({
    mutationFn: (input) => action(input),
    onError: showErrorToast,
  });
}

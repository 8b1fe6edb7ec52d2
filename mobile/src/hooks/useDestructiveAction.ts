import { requestConfirmation, type Confirmation } from '@/components/sheet/confirmation';
import { useAction } from './useAction';

type DestructiveAction = { requestAction: () => void; isPending: boolean };

/** An action that runs only after the user confirms it. */
export function useDestructiveAction(
  prompt: Omit<Confirmation, 'isDestructive' | 'onConfirm'>,
  action: () => Promise<void>,
): DestructiveAction {
  const { mutate, isPending } = useAction(action);
  return {
    requestAction: () => requestConfirmation({ ...prompt, isDestructive: true, onConfirm: mutate }),
    isPending,
  };
}

import { useSignInState } from '@/store/signInState';
import { listEvents, type EventBatch } from './generated';

type BatchListener = (batch: EventBatch) => void;

const listeners = new Set<BatchListener>();

/** Listeners receive each event once and in order, whichever transport delivered it. */
export function subscribeToEvents(listener: BatchListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The one entry point for socket, polled and background batches. Advances the cursor. */
export function publishEventBatch(batch: EventBatch): void {
  const { eventCursor } = useSignInState.getState();
  const items = batch.items.filter((event) => event.sequence > eventCursor);
  const lastEvent = items.at(-1);
  if (lastEvent) useSignInState.setState({ eventCursor: lastEvent.sequence });
  listeners.forEach((listener) => listener({ ...batch, items }));
}

/** Polls page by page until the cursor reaches the server's latest sequence. */
export async function fetchMissedEvents(): Promise<void> {
  const { accessToken } = useSignInState.getState();
  let batch: EventBatch;
  do {
    batch = await listEvents({ after_sequence: useSignInState.getState().eventCursor });
    if (useSignInState.getState().accessToken !== accessToken) return;
    publishEventBatch(batch);
  } while (batch.items.length > 0 && useSignInState.getState().eventCursor < batch.latest_sequence);
}

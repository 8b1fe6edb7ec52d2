import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { fetchMissedEvents } from '@/api/eventFeed';
import { RequestError } from '@/api/RequestError';
import { restoreState } from '@/features/startup/restoreState';
import type { Services } from '@/services/services';
import { useSignInState } from '@/store/signInState';
import { waitForAlerts } from './orderAlerts';

const TASK_NAME = 'fetch-missed-events';
// The shortest interval that either system allows.
const INTERVAL_MINUTES = 15;

async function runCatchUp(services: Services): Promise<BackgroundTaskResult> {
  // Read first, so that a keychain error fails this run instead of signing the user out.
  if (!(await services.accessTokenStorage.readToken())) return BackgroundTaskResult.Success;
  // Android can start this task without mounting the app.
  if (!useSignInState.getState().accessToken) await restoreState(services);
  if (!useSignInState.getState().account?.membership) return BackgroundTaskResult.Success;
  try {
    await fetchMissedEvents();
  } catch (error) {
    if (error instanceof RequestError) return BackgroundTaskResult.Failed;
    throw error;
  }
  // The system may suspend the app as soon as the task returns.
  await waitForAlerts();
  return BackgroundTaskResult.Success;
}

/** Call at the top level of the entry point, where the task manager looks for its tasks. */
export function registerBackgroundAlerts(services: Services): void {
  defineTask(TASK_NAME, () => runCatchUp(services));
  void registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}

import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { registerBackgroundAlerts } from '@/features/alerts/backgroundAlerts';
import { useFakePush } from '../fakePush';
import { api, services, storeSignIn } from './support/renderApp';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

function runBackgroundTask() {
  AppState.currentState = 'background';
  registerBackgroundAlerts(services);
  const [, task] = defineTask.mock.lastCall;
  return task();
}

it('notifies once, with sound, without a mounted app', async () => {
  await storeSignIn();
  api.insertStatusEvent(api.insertOrder(), 'accepted');

  await runBackgroundTask();
  await runBackgroundTask();

  expect(useFakePush.getState().notifications).toMatchObject([
    { title: 'Order #1 was accepted', hasSound: true },
  ]);
});

it('sends no request while signed out', async () => {
  await runBackgroundTask();

  expect(api.getRequestBodies('GET /events')).toEqual([]);
});

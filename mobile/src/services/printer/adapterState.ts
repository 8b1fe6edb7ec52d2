import { type BleManager, State } from 'react-native-ble-plx';
import { getPermissionErrorCode } from './bluetoothPermissions';
import { PrinterError, type PrinterErrorCode } from './printerService';

// iOS reports Unknown for as long as its permission prompt is open, so this includes reading time.
const STABLE_STATE_TIMEOUT_MS = 30_000;

/** Throws unless the Bluetooth adapter becomes usable. Resolves early when `signal` aborts. */
export async function waitUntilPoweredOn(manager: BleManager, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return;
  const state = await waitForStableState(manager, signal);
  if (state === State.PoweredOn || signal?.aborted) return;
  throw new PrinterError(getStateErrorCode(state), `Bluetooth adapter has state=${state}`);
}

/** Resolves with Unknown on timeout or abort. */
function waitForStableState(manager: BleManager, signal?: AbortSignal): Promise<State> {
  return new Promise((resolve) => {
    const cancelWait = () => finishWait(State.Unknown);
    const timer = setTimeout(cancelWait, STABLE_STATE_TIMEOUT_MS);
    signal?.addEventListener('abort', cancelWait);
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) finishWait(state);
    }, true);

    function finishWait(state: State) {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelWait);
      subscription.remove();
      resolve(state);
    }
  });
}

function getStateErrorCode(state: State): PrinterErrorCode {
  if (state === State.Unsupported) return 'bluetooth_unsupported';
  if (state === State.Unauthorized) return getPermissionErrorCode();
  return 'bluetooth_off';
}

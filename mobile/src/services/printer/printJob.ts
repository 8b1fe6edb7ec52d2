import { Platform } from 'react-native';
import type { BleManager, Device } from 'react-native-ble-plx';
import { PREFERRED_MTU, writeInChunks } from './chunkedWrite';
import { awaitWithTimeout } from './timers';
import { findWriteCharacteristic } from './writeCharacteristic';

const CONNECT_TIMEOUT_MS = 10_000;
const MTU_TIMEOUT_MS = 3_000;
const DISCOVERY_TIMEOUT_MS = 10_000;
const DISCONNECT_TIMEOUT_MS = 3_000;

/** Connects, writes and disconnects, because a printer accepts one phone at a time. */
export async function runPrintJob(
  manager: BleManager,
  printerId: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    const device = await manager.connectToDevice(printerId, { timeout: CONNECT_TIMEOUT_MS });
    // iOS negotiates the MTU by itself.
    if (Platform.OS === 'android') await requestPreferredMtu(device);
    // A Device is a snapshot, and only the one that discovery returns has the negotiated MTU.
    const { mtu } = await awaitWithTimeout(
      device.discoverAllServicesAndCharacteristics(),
      'Service discovery',
      DISCOVERY_TIMEOUT_MS,
    );
    await writeInChunks(await findWriteCharacteristic(device), bytes, mtu);
  } finally {
    await disconnectDevice(manager, printerId);
  }
}

async function requestPreferredMtu(device: Device): Promise<void> {
  try {
    await awaitWithTimeout(device.requestMTU(PREFERRED_MTU), 'MTU request', MTU_TIMEOUT_MS);
  } catch {
    // The default MTU also works, with smaller writes.
  }
}

async function disconnectDevice(manager: BleManager, printerId: string): Promise<void> {
  try {
    const disconnection = manager.cancelDeviceConnection(printerId);
    await awaitWithTimeout(disconnection, 'Disconnection', DISCONNECT_TIMEOUT_MS);
  } catch {
    // It rejects when the device is already disconnected, which must not replace the job's outcome.
  }
}

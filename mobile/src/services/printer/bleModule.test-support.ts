import { EventEmitter as NodeEventEmitter } from 'node:events';
import { Platform } from 'react-native';

// Replaces the native module of react-native-ble-plx, so that the library's JavaScript still runs.
// As in the native code, an error is JSON in a rejection's message or in a scan event.

const OPERATION_CANCELLED = 2;
const OPERATION_TIMED_OUT = 3;
const DEVICE_DISCONNECTED = 201;
const DEVICE_ALREADY_CONNECTED = 203;
const DEVICE_NOT_CONNECTED = 205;
const DEVICE_MTU_CHANGE_FAILED = 206;
const CHARACTERISTIC_WRITE_FAILED = 401;
const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const CONFIRMED_WRITE_LATENCY_MS = 15;
const UNCONFIRMED_WRITE_LATENCY_MS = 300;

export const PRINTER_ID = 'DC:0D:30:00:00:01';

function createBluetoothState() {
  return {
    adapterState: 'PoweredOn',
    clientCount: 0,
    isScanning: false,
    scanFilter: undefined as string[] | null | undefined,
    scanErrorCode: null as number | null,
    isPrinterOn: true,
    isConnected: false,
    connectAttemptCount: 0,
    mtu: DEFAULT_MTU,
    maxMtu: 185,
    rejectsMtuRequest: false,
    stalledOperation: null as 'mtu' | 'discovery' | 'write' | 'disconnect' | null,
    disconnectAfterChunkCount: Infinity,
    serviceUuid: '000018f0-0000-1000-8000-00805f9b34fb',
    characteristicUuid: '00002af1-0000-1000-8000-00805f9b34fb',
    isWritableWithResponse: true,
    isWritableWithoutResponse: true,
    unconfirmedWriteCount: 0,
    receivedChunks: [] as Buffer[],
  };
}

/** Tests set these fields to arrange the adapter and the printer, and read them to assert. */
export const bluetooth = createBluetoothState();
const nativeEvents = new NodeEventEmitter();

export function resetBluetooth() {
  Object.assign(bluetooth, createBluetoothState());
  nativeEvents.removeAllListeners();
}

export function emitAdapterState(adapterState: string) {
  bluetooth.adapterState = adapterState;
  nativeEvents.emit('StateChangeEvent', adapterState);
}

export function emitAdvertisement(device: { id: string; name?: string; localName?: string }) {
  if (!bluetooth.isScanning) return;
  nativeEvents.emit('ScanEvent', [null, { name: null, localName: null, ...device }]);
}

function createNativeError(errorCode: number) {
  return new Error(JSON.stringify({ errorCode, reason: null }));
}

async function startOperation(operation: typeof bluetooth.stalledOperation) {
  if (!bluetooth.isConnected) throw createNativeError(DEVICE_NOT_CONNECTED);
  if (bluetooth.stalledOperation === operation) await new Promise(() => {});
}

function receiveChunk(chunk: Buffer) {
  if (bluetooth.receivedChunks.length >= bluetooth.disconnectAfterChunkCount) {
    bluetooth.isConnected = false;
  }
  if (bluetooth.isConnected) bluetooth.receivedChunks.push(chunk);
}

export class EventEmitter {
  addListener(eventName: string, listener: (payload: unknown) => void) {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  }
}

export const BleModule = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  createClient: () => bluetooth.clientCount++,
  destroyClient: async () => {},
  state: async () => bluetooth.adapterState,
  isDeviceConnected: async () => bluetooth.isConnected,
  servicesForDevice: async () => [{ id: 1, uuid: bluetooth.serviceUuid }],

  async startDeviceScan(serviceUuids: string[] | null) {
    const errorCode = bluetooth.scanErrorCode;
    bluetooth.scanFilter = serviceUuids;
    bluetooth.isScanning = errorCode === null;
    if (errorCode === null) return;
    setTimeout(() => nativeEvents.emit('ScanEvent', [createNativeError(errorCode).message, null]));
  },

  async stopDeviceScan() {
    bluetooth.isScanning = false;
  },

  async connectToDevice(id: string, options?: { timeout?: number }) {
    bluetooth.connectAttemptCount++;
    if (bluetooth.isConnected) throw createNativeError(DEVICE_ALREADY_CONNECTED);
    if (!bluetooth.isPrinterOn) {
      await new Promise((resolve) => options?.timeout && setTimeout(resolve, options.timeout));
      throw createNativeError(Platform.OS === 'ios' ? OPERATION_TIMED_OUT : OPERATION_CANCELLED);
    }
    bluetooth.isConnected = true;
    bluetooth.mtu = DEFAULT_MTU;
    return { id, mtu: DEFAULT_MTU };
  },

  async requestMTUForDevice(id: string, mtu: number) {
    await startOperation('mtu');
    if (bluetooth.rejectsMtuRequest) throw createNativeError(DEVICE_MTU_CHANGE_FAILED);
    bluetooth.mtu = Math.min(mtu, bluetooth.maxMtu);
    return { id, mtu: bluetooth.mtu };
  },

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    await startOperation('discovery');
    if (Platform.OS === 'ios') bluetooth.mtu = bluetooth.maxMtu;
    return { id, mtu: bluetooth.mtu };
  },

  async characteristicsForService() {
    const { characteristicUuid, isWritableWithResponse, isWritableWithoutResponse } = bluetooth;
    return [{ id: 2, uuid: characteristicUuid, isWritableWithResponse, isWritableWithoutResponse }];
  },

  async writeCharacteristic(id: number, valueBase64: string, withResponse: boolean) {
    await startOperation('write');
    const chunk = Buffer.from(valueBase64, 'base64');
    const isOversized = chunk.length > bluetooth.mtu - ATT_HEADER_BYTES;
    if (isOversized || (withResponse && !bluetooth.isWritableWithResponse)) {
      throw createNativeError(CHARACTERISTIC_WRITE_FAILED);
    }
    if (!withResponse) {
      // Resolves while the chunk is still queued. A disconnection before delivery drops it.
      bluetooth.unconfirmedWriteCount++;
      setTimeout(() => receiveChunk(chunk), UNCONFIRMED_WRITE_LATENCY_MS);
      return { id };
    }
    await new Promise((resolve) => setTimeout(resolve, CONFIRMED_WRITE_LATENCY_MS));
    receiveChunk(chunk);
    if (!bluetooth.isConnected) throw createNativeError(DEVICE_DISCONNECTED);
    return { id };
  },

  async cancelDeviceConnection(id: string) {
    await startOperation('disconnect');
    bluetooth.isConnected = false;
    return { id };
  },
};

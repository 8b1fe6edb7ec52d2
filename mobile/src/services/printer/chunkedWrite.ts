import type { Characteristic } from 'react-native-ble-plx';
import { awaitWithTimeout, waitMilliseconds } from './timers';

const ATT_HEADER_BYTES = 3;
// Larger writes overrun the receive buffer of some printers, whatever MTU they negotiate.
const MAX_CHUNK_BYTES = 100;
// iOS never times out a write.
const WRITE_TIMEOUT_MS = 5_000;
// A write without response resolves when the phone queues it. The interval stands in for flow
// control, and the flush delay lets that queue drain before the caller disconnects.
const UNCONFIRMED_WRITE_INTERVAL_MS = 20;
const UNCONFIRMED_FLUSH_DELAY_MS = 1_000;

export const PREFERRED_MTU = MAX_CHUNK_BYTES + ATT_HEADER_BYTES;

/** Writes `bytes` in order, and resolves when it is safe to disconnect. */
export async function writeInChunks(
  characteristic: Characteristic,
  bytes: Uint8Array,
  mtu: number,
): Promise<void> {
  const chunks = splitIntoBase64Chunks(bytes, Math.min(mtu - ATT_HEADER_BYTES, MAX_CHUNK_BYTES));
  if (characteristic.isWritableWithResponse) {
    await writeConfirmedChunks(characteristic, chunks);
  } else {
    await writeUnconfirmedChunks(characteristic, chunks);
  }
}

async function writeConfirmedChunks(characteristic: Characteristic, chunks: string[]) {
  for (const chunk of chunks) {
    await awaitWithTimeout(characteristic.writeWithResponse(chunk), 'Write', WRITE_TIMEOUT_MS);
  }
}

async function writeUnconfirmedChunks(characteristic: Characteristic, chunks: string[]) {
  for (const chunk of chunks) {
    await awaitWithTimeout(characteristic.writeWithoutResponse(chunk), 'Write', WRITE_TIMEOUT_MS);
    await waitMilliseconds(UNCONFIRMED_WRITE_INTERVAL_MS);
  }
  await waitMilliseconds(UNCONFIRMED_FLUSH_DELAY_MS);
}

function splitIntoBase64Chunks(bytes: Uint8Array, chunkSize: number): string[] {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    chunks.push(btoa(String.fromCharCode(...bytes.subarray(offset, offset + chunkSize))));
  }
  return chunks;
}

import { type Characteristic, type Device, fullUUID } from 'react-native-ble-plx';
import { PrinterError } from './printerService';

// In order of preference. Writing to any other characteristic could reconfigure the device.
const ESC_POS_PROFILES = [
  { serviceUuid: '18f0', characteristicUuid: '2af1' },
  {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristicUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  {
    serviceUuid: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    characteristicUuid: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  { serviceUuid: 'ff00', characteristicUuid: 'ff02' },
  { serviceUuid: 'ffe0', characteristicUuid: 'ffe1' },
  { serviceUuid: 'fff0', characteristicUuid: 'fff2' },
];

/** Returns the characteristic that accepts ESC/POS. Service discovery must have finished. */
export async function findWriteCharacteristic(device: Device): Promise<Characteristic> {
  const services = await device.services();

  for (const { serviceUuid, characteristicUuid } of ESC_POS_PROFILES) {
    const service = services.find(({ uuid }) => uuid === fullUUID(serviceUuid));
    const characteristics = await service?.characteristics();
    const match = characteristics?.find(({ uuid }) => uuid === fullUUID(characteristicUuid));
    if (match?.isWritableWithResponse || match?.isWritableWithoutResponse) return match;
  }

  const serviceUuids = services.map(({ uuid }) => uuid).join(', ');
  throw new PrinterError(
    'not_a_printer',
    `deviceId=${device.id} has no known write characteristic in services=[${serviceUuids}]`,
  );
}

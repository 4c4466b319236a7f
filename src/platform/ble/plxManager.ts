import { type BleManager, fullUUID } from 'react-native-ble-plx';

import { MESH_SERVICE_UUIDS, type MeshService } from '../../bluetooth/BleCentral';

/** The part of ble-plx that the adapter uses. */
export type PlxManager = Pick<
  BleManager,
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'requestConnectionPriorityForDevice'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'characteristicsForDevice'
  | 'monitorCharacteristicForDevice'
  | 'writeCharacteristicWithoutResponseForDevice'
  | 'onDeviceDisconnected'
  | 'cancelDeviceConnection'
>;

export type GattUuids = Record<'service' | 'dataIn' | 'dataOut', string>;

function expandUuids(service: MeshService): GattUuids {
  const uuids = MESH_SERVICE_UUIDS[service];
  return {
    service: fullUUID(uuids.service.toString(16)),
    dataIn: fullUUID(uuids.dataIn.toString(16)),
    dataOut: fullUUID(uuids.dataOut.toString(16)),
  };
}

/** In the lower-case 128-bit form that ble-plx reports. */
export const GATT_UUIDS: Record<MeshService, GattUuids> = {
  provisioning: expandUuids('provisioning'),
  proxy: expandUuids('proxy'),
};

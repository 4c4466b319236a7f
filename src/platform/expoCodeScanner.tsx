import { type BarcodeSettings, Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraAccess, CodeScanner, ViewfinderProps } from '../codeScanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'datamatrix'] };

function toAccess({ granted }: PermissionResponse): CameraAccess {
  return granted ? 'granted' : 'denied';
}

/** Not `CameraView.launchScanner`, for which Google Play services download a module. */
function Viewfinder({ isTorchOn, onScan, onUnavailable }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      mute
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}

export const expoCodeScanner: CodeScanner = {
  requestAccess: async () => toAccess(await Camera.requestCameraPermissionsAsync()),
  getAccess: async () => toAccess(await Camera.getCameraPermissionsAsync()),
  Viewfinder,
};

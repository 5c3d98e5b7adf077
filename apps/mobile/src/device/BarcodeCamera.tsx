import { BARCODE_TYPES, type Frame } from '@homeed/shared/books/scanning';
import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { prepareDecoder } from './barcodeDecoder';

const SETTINGS = { barcodeTypes: [...BARCODE_TYPES] };

/** Asks if it may, and otherwise gives the answer that stands. */
export async function askForCamera(): Promise<boolean> {
  prepareDecoder();
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export async function isCameraAllowed(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

interface BarcodeCameraProps {
  torch: boolean;
  onFrame: (frame: Frame) => void;
  onFailure: () => void;
}

export function BarcodeCamera({ torch, onFrame, onFailure }: BarcodeCameraProps): ReactElement {
  // In a browser, expo-camera keeps calling the first handler that it was given.
  const latest = useRef(onFrame);
  useEffect(() => {
    latest.current = onFrame;
  });
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={(frame) => latest.current(frame)}
      onMountError={onFailure}
    />
  );
}

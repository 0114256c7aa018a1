import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

export type CameraTrouble = 'denied' | 'unavailable' | 'insecure' | 'noDecoder';

export interface ViewfinderProps {
  /** Called again and again while a code is in view. */
  onRead: (text: string) => void;
  onTrouble: (trouble: CameraTrouble) => void;
}

const CODES: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'],
};

/** The back camera's picture, read for codes. It fills its parent. */
export default function Viewfinder({ onRead, onTrouble }: ViewfinderProps): ReactElement | null {
  const [allowed, setAllowed] = useState(false);
  const answer = useEffectEvent((granted: boolean) => (granted ? setAllowed(true) : onTrouble('denied')));
  useEffect(() => void Camera.requestCameraPermissionsAsync().then(({ granted }) => answer(granted)), []);
  if (!allowed) return null;
  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={CODES}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={() => onTrouble('unavailable')}
    />
  );
}

import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import type { BarcodeScannerProps } from '../../views';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a'],
};

/** The camera reports a code on every frame. After this long unseen, it counts as a new scan. */
const RESCAN_DELAY_MS = 2_000;

export default function BarcodeScanner({
  onScan,
  onError,
  isTorchOn = false,
  style,
}: BarcodeScannerProps): ReactElement {
  const lastSeenMsByText = useRef(new Map<string, number>());

  function handleBarcode({ data: text }: BarcodeScanningResult): void {
    const nowMs = performance.now();
    const lastSeenMs = lastSeenMsByText.current.get(text) ?? -Infinity;
    lastSeenMsByText.current.set(text, nowMs);
    if (nowMs - lastSeenMs > RESCAN_DELAY_MS) onScan(text);
  }

  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={() => onError?.()}
    />
  );
}

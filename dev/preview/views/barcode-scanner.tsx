import type { BarcodeScannerProps } from '@drying/mobile/src/platform/views';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

/** A typed code stands in for the camera. */
export function BarcodeScanner({ onScan, style }: BarcodeScannerProps): ReactElement {
  const [code, setCode] = useState('');
  return (
    <View style={[styles.camera, style]}>
      <TextInput
        aria-label="Simulated barcode"
        placeholder="Type a code, then Enter"
        placeholderTextColor="#9DACC2"
        style={styles.input}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => {
          onScan(code);
          setCode('');
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#1B2330' },
  input: { width: 220, height: 48, color: '#FFFFFF', fontSize: 15, textAlign: 'center' },
});

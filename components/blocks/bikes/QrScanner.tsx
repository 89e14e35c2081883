import { CameraView, useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { View } from 'react-native';
import { Hint } from '@/components/universal/display/Text';
import { Notice } from '@/components/universal/feedback/Notice';
import { Button } from '@/components/universal/form/Button';
import { prepareQrReader } from '@/lib/platform/qr-reader';
import { deviceIdInput } from '@/types/inputs';

/** A maker's label may wrap the ID in a URL or a prefix such as "IMEI:". */
const deviceIdIn = (text: string) =>
  deviceIdInput.safeParse(text).data ?? text.match(/(?:^|\D)(\d{15})(?!\d)/)?.[1];

export function QrScanner({ onDeviceId }: { onDeviceId(deviceId: string): void }) {
  const [, requestCamera] = useCameraPermissions({ get: false });
  const [state, setState] = useState<'closed' | 'scanning' | 'wrongCode' | 'noCamera'>('closed');

  async function open() {
    try {
      const { granted } = await requestCamera();
      if (granted) await prepareQrReader();
      setState(granted ? 'scanning' : 'noCamera');
    } catch {
      setState('noCamera');
    }
  }

  function read({ data }: { data: string }) {
    const deviceId = deviceIdIn(data);
    setState(deviceId ? 'closed' : 'wrongCode');
    if (deviceId) onDeviceId(deviceId);
  }

  if (state === 'closed')
    return <Button label="Scan QR code" icon="qr-code-scanner" variant="outline" onPress={open} />;
  if (state === 'noCamera') {
    const detail = 'Type the device ID printed on the tracker instead.';
    return (
      <Notice
        tone="unknown"
        icon="no-photography"
        label="The camera is not available"
        detail={detail}
      />
    );
  }
  return (
    <>
      <View className="h-64 overflow-hidden rounded-lg bg-muted">
        <CameraView
          style={{ flex: 1 }}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
          onMountError={() => setState('noCamera')}
        />
      </View>
      <Hint aria-live="polite">
        {state === 'wrongCode'
          ? 'That code holds no device ID.'
          : 'Point the camera at the code on the tracker.'}
      </Hint>
      <Button label="Stop scanning" variant="outline" onPress={() => setState('closed')} />
    </>
  );
}

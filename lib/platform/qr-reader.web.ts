import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera's reader would fetch its WebAssembly from a CDN. This points it at our copy. */
export async function prepareQrReader() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
}

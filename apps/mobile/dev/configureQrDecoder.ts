import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';

/** Makes expo-camera load its browser QR decoder from the preview instead of a CDN. */
export function configureQrDecoder(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves the asset.
  const decoder = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { locateFile: () => decoder.uri } });
}

import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => decoderUrl };

/** Loads the decoder from our own server, before expo-camera would ask a CDN for it. */
export async function loadQrDecoder() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // A failed download is otherwise remembered until the page is reloaded.
    purgeZXingModule();
    throw error;
  }
}

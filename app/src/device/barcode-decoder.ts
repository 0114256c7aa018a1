import { Asset } from 'expo-asset';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

/** The browser's decoder. It comes from the shop's own server: left alone, the library would ask a CDN. */
export async function loadDecoder(): Promise<(video: HTMLVideoElement) => Promise<string | undefined>> {
  const overrides = { locateFile: () => Asset.fromModule(decoderFile).uri };
  await prepareZXingModule({ overrides, fireImmediately: true });
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  return async (video) => {
    const { videoWidth: width, videoHeight: height } = video;
    if (!width) return undefined;
    Object.assign(canvas, { width, height });
    pen.drawImage(video, 0, 0);
    const [code] = await readBarcodes(pen.getImageData(0, 0, width, height), { maxNumberOfSymbols: 1 });
    // It pads a UPC to 13 digits, where hand scanners and phones give the 12 that are printed.
    return code && /^(EAN|UPC)/.test(code.format) ? code.text.replace(/^0(?=\d{12}$)/, '') : code?.text;
  };
}

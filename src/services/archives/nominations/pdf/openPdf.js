import { NominationError } from '../NominationError.js';
import { createInProcessPort } from './inProcessPort.js';

// Nothing is drawn, and nothing may be fetched.
const TEXT_ONLY = {
  disableFontFace: true,
  isImageDecoderSupported: false,
  isOffscreenCanvasSupported: false,
  useSystemFonts: true,
  useWasm: false,
  useWorkerFetch: false,
  verbosity: 0,
};

/** pdf.js is large, so it loads on first use; on the web that takes a connection. */
export async function loadPdfJs() {
  // pdf.js extends Iterator as it loads, and neither Hermes nor Node 20 has one.
  globalThis.Iterator ??= Object.assign(function Iterator() {}, {
    prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())),
  });
  try {
    // The web splits it into a chunk of its own, and plain Node has no require.
    return process.env.EXPO_OS === 'web' || typeof require === 'undefined'
      ? await import('unpdf/pdfjs')
      : require('unpdf/pdfjs');
  } catch (error) {
    throw new NominationError('readerMissing', error);
  }
}

/** Resolves to what `read(document)` does, then frees the document. `bytes` are left as they are. */
export async function withOpenPdf(bytes, read) {
  const { getDocument, PDFWorker } = await loadPdfJs();
  const port = createInProcessPort();
  globalThis.pdfjsWorker.WorkerMessageHandler.initializeFromPort(port);
  const worker = new PDFWorker({ port, verbosity: 0 });
  // pdf.js refuses Node's Buffer, so it is given a plain view.
  const data = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  const opening = getDocument({ ...TEXT_ONLY, data, worker });
  try {
    return await read(await opening.promise);
  } catch (error) {
    if (error instanceof NominationError) throw error;
    throw new NominationError(error.name === 'PasswordException' ? 'locked' : 'damaged', error);
  } finally {
    await opening.destroy();
    worker.destroy();
  }
}

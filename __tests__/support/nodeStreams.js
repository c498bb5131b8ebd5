import { ReadableStream } from 'node:stream/web';

// undici, the tests' transport, needs these before it loads. With the stream that the phone presets
// install, it never finishes reading a body that arrives in more than one piece.
globalThis.ReadableStream = ReadableStream;
performance.markResourceTiming ??= () => {};

import {Deflate} from 'pako';
import {ReadableStream, TransformStream} from 'web-streams-polyfill';
import {createPacer} from '../../models/task';

const BYTES_PER_STEP = 8192;

/** Only "deflate-raw", which is all that a zip needs. Without it a workbook is 12 times as large. */
class CompressionStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor() {
    const pacer = createPacer({});
    const deflate = new Deflate({raw: true, level: 1});
    super({
      start(output) {
        deflate.onData = bytes => output.enqueue(bytes);
      },
      async transform(bytes) {
        for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
          if (pacer.isDue()) {
            await pacer.pause(0);
          }
          deflate.push(bytes.subarray(start, start + BYTES_PER_STEP));
        }
      },
      flush() {
        deflate.push(new Uint8Array(), true);
      },
    });
  }
}

/** hucre writes through these two, which a browser has and Hermes lacks. */
export const provideStreams = () => {
  if (!('CompressionStream' in globalThis)) {
    Object.assign(globalThis, {ReadableStream, CompressionStream});
  }
};

import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { InputError } from './InputError.js';

// A build makes short-lived objects by the million, and Node's own 48 MB for them costs it seconds.
const YOUNG_GENERATION_MB = 192;

/** Resolves to what the function `name`, exported by `file` in this folder, gives in a new thread. */
export async function inThread(file, name, ...args) {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { file, name, args },
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
  try {
    const [result] = await once(worker, 'message');
    return result;
  } catch (error) {
    // An error keeps its name between threads, but not its class.
    throw error.name === InputError.name ? new InputError(error.message) : error;
  }
}

async function answer({ file, name, args }) {
  const { [name]: run } = await import(file);
  parentPort.postMessage(await run(...args));
}

// Not awaited, since `file` may import this module and would wait for it in turn.
if (workerData?.file) answer(workerData);

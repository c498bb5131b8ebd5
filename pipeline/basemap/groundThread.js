import { on, once } from 'node:events';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { pick } from 'es-toolkit';
import { InputError } from '../InputError.js';
import { startGround } from './startGround.js';

const USED = [
  'name',
  'kind',
  'address',
  'city',
  'stateCode',
  'isVicinity',
  'lat',
  'lon',
  'boundary',
];

/** `startGround` on a second thread, so that the source is read and the register written meanwhile. */
export function buildGroundAside({ sourceDir, places }) {
  const worker = new Worker(new URL(import.meta.url), { workerData: { sourceDir } });
  const messages = on(worker, 'message');
  const sent = places.then((known) => worker.postMessage(known.map((place) => pick(place, USED))));
  async function nextAnswer() {
    try {
      const [{ value }] = await Promise.all([messages.next(), sent]);
      return value[0];
    } catch (error) {
      await worker.terminate();
      // An error loses its class between threads.
      throw error.name === 'InputError' ? new InputError(error.message) : error;
    }
  }
  const roads = nextAnswer();
  return { roads, ground: roads.then(nextAnswer) };
}

function answer() {
  const places = once(parentPort, 'message').then(([sent]) => sent);
  const { roads, ground } = startGround({ ...workerData, places });
  for (const result of [roads, ground]) result.then((value) => parentPort.postMessage(value));
}

if (!isMainThread) answer();

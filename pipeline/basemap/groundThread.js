import { once } from 'node:events';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { pick } from 'es-toolkit';
import { InputError } from '../InputError.js';
import { buildGround } from './buildGround.js';
import { readHighways } from './readHighways.js';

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

/** `buildGround` on a second thread, so that the register is written meanwhile. */
export async function buildGroundAside({ sourceDir, places }) {
  const source = { sourceDir, places: places.map((place) => pick(place, USED)) };
  try {
    const [ground] = await once(
      new Worker(new URL(import.meta.url), { workerData: source }),
      'message',
    );
    return ground;
  } catch (error) {
    // An error loses its class between threads.
    throw error.name === 'InputError' ? new InputError(error.message) : error;
  }
}

async function answer() {
  // Reading the highways again here is quicker than waiting for them to be copied over.
  const highways = await readHighways(workerData.sourceDir);
  parentPort.postMessage(await buildGround({ ...workerData, highways }));
}

if (!isMainThread) answer();

import './nodeStreams.js';
import './failOnConsoleError.js';
import fc from 'fast-check';
import { closeStandIns, fetchFromStandIns } from './network.js';

fc.configureGlobal({ seed: 1966 });
globalThis.fetch = fetchFromStandIns;

afterEach(closeStandIns);

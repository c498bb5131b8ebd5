// Preloaded into a child process, which then reaches the stand-ins in STAND_INS and nothing else.
import { connect, fetchFromStandIns } from '../support/network.js';

await Promise.all(JSON.parse(process.env.STAND_INS).map(connect));
globalThis.fetch = fetchFromStandIns;

import { PARTS, unsettledAmong, withExpected, withOutcome } from '../../domain/offline/contents.js';
import { withPack } from '../../domain/offline/packs.js';
import { isOnline } from '../device/connection.js';
import { askUser } from '../jobs/askUser.js';
import { findPlace } from '../register/places.js';
import { KEEPERS } from './keepPlace.js';
import { changeContents } from './keptContents.js';

const LARGE_FILES_QUESTION = {
  title: 'Download large files?',
  choices: [
    { id: 'download', label: 'Download them' },
    { id: 'decline', label: 'Leave them out' },
  ],
};

/** Hears a nomination's progress. The user's answer about the first large file serves for the rest. */
function largeFileAnswerer(job) {
  let answering;
  return ({ question }) => {
    if (!question) return;
    const detail = `${question.detail} Your answer also holds for any others.`;
    answering ??= askUser({ ...LARGE_FILES_QUESTION, detail }, job);
    answering.then(question.answer);
  };
}

/**
 * Keeps the nominations and photographs of a pack, `{ id, title, places }`, a place at a time. Each
 * part is noted as it ends, and told to `onContents`, so that a later run fetches only the rest.
 * A place that is no longer `isWanted` when its turn comes is passed over.
 */
export async function downloadPack(register, pack, { onContents, isWanted, ...job }) {
  const note = async (change) => {
    const contents = await changeContents(change);
    onContents(contents);
    return contents;
  };
  const contents = await note((earlier) => withPack(earlier, pack));
  const left = unsettledAmong(contents, pack.places);
  const options = { signal: job.signal, onProgress: largeFileAnswerer(job) };

  async function keepPart(place, part) {
    if (contents.places[place.refNumber]?.[part]?.isSettled) return;
    const onListed = (keys) =>
      note((earlier) => withExpected(earlier, place.refNumber, part, keys));
    const outcome = await KEEPERS[part](register, place, { ...options, onListed });
    // To have been stopped is not a fault of the place's.
    if (!outcome.isSettled && (job.signal.aborted || !isOnline())) outcome.problem = undefined;
    await note((earlier) => withOutcome(earlier, place.refNumber, part, outcome));
  }

  const total = pack.places.length;
  for (const [index, listed] of left.entries()) {
    if (job.signal.aborted || !isOnline()) return;
    if (!isWanted(listed)) continue;
    const done = total - left.length + index;
    job.onProgress({ label: `${done + 1} of ${total}: ${listed.name}`, fraction: done / total });
    const place = findPlace(register, listed.refNumber);
    await Promise.all(PARTS.map((part) => keepPart(place, part)));
  }
}

import { countOf } from '../../utils/format.js';

// The contents of the kept shelf: `{ packs, places }`, with the packs of packs.js by their ids. A
// place has an outcome for each of PARTS, by its reference number:
// `{ files: { key: bytes }, count, isSettled, problem? }`. An outcome is settled when asking again
// would change nothing, as for a nomination that was never digitized.

export const NOTHING_KEPT = { packs: {}, places: {} };
export const PARTS = ['nomination', 'photos'];

/** A survey can have hundreds, and the Library allows two a second. */
export const MOST_KEPT_PHOTOS = 12;

const isSettled = (kept) => PARTS.every((part) => kept?.[part]?.isSettled);

/** The places of which something is still to be fetched. */
export const unsettledAmong = (contents, places) =>
  places.filter(({ refNumber }) => !isSettled(contents.places[refNumber]));

/** `{ key: bytes }` of these places' files. Two places can share a photograph. */
export function filesOf(contents, refNumbers) {
  const outcomes = refNumbers.flatMap((refNumber) =>
    Object.values(contents.places[refNumber] ?? {}),
  );
  return Object.assign({}, ...outcomes.map(({ files }) => files));
}

export const bytesOf = (contents, refNumbers) =>
  Object.values(filesOf(contents, refNumbers)).reduce((sum, bytes) => sum + bytes, 0);

/** What could not be had of these places, each `{ place, problems }`. */
export const gapsAmong = (contents, places) =>
  places
    .map((place) => ({
      place,
      problems: PARTS.map((part) => contents.places[place.refNumber]?.[part]?.problem).filter(
        Boolean,
      ),
    }))
    .filter(({ problems }) => problems.length > 0);

/** "Nomination · 3 photos", or '' where nothing of a place is kept. */
export const keptText = ({ nomination, photos } = {}) =>
  [nomination?.count && 'Nomination', photos?.count && countOf(photos.count, 'photo')]
    .filter(Boolean)
    .join(' · ');

/** Files from an earlier try stay listed, so that removing the pack removes them too. */
export function withOutcome(contents, refNumber, part, outcome) {
  const kept = contents.places[refNumber];
  const files = { ...kept?.[part]?.files, ...outcome.files };
  const place = { ...kept, [part]: { ...outcome, files } };
  return { ...contents, places: { ...contents.places, [refNumber]: place } };
}

/** Lists files before they come, so that those of a download that was killed can be removed. */
export function withExpected(contents, refNumber, part, keys) {
  const { files, count = 0 } = contents.places[refNumber]?.[part] ?? {};
  const expected = Object.fromEntries(keys.map((key) => [key, files?.[key] ?? 0]));
  return withOutcome(contents, refNumber, part, { files: expected, count });
}

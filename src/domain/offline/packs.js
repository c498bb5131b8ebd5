// A pack is one list or town that the user downloaded: `{ title, refNumbers, former?, isDeleted? }`.
// `former` are places that have left its list. Their files stay until the user frees them, as do
// those of a list that `isDeleted`, since Undo may come where there is no signal.
import { bytesOf, unsettledAmong } from './contents.js';

const LIST_PREFIX = 'list/';

export const packIdOf = (list) => LIST_PREFIX + list.id;
export const refNumbersOf = (places) => places.map(({ refNumber }) => refNumber);

const isOfList = (id) => id.startsWith(LIST_PREFIX);
const listOf = (id, lists) => lists.find((list) => packIdOf(list) === id);
const heldBy = ({ refNumbers, former = [] }) => [...refNumbers, ...former];

function except(refNumbers, others) {
  const unwanted = new Set(others);
  return [...new Set(refNumbers)].filter((refNumber) => !unwanted.has(refNumber));
}

const mapPacks = ({ packs }, change) =>
  Object.fromEntries(Object.entries(packs).map(([id, pack]) => [id, change(pack, id)]));

/** Gives each list's pack the name and stops that the list has now, unless `lists` is null. */
export function followingLists(contents, lists) {
  if (!lists || !Object.keys(contents.packs).some(isOfList)) return contents;
  const packs = mapPacks(contents, (pack, id) => {
    const list = listOf(id, lists);
    if (!list) return { ...pack, isDeleted: isOfList(id) };
    const refNumbers = list.stops.map(({ placeId }) => placeId);
    return { title: list.name, refNumbers, former: except(heldBy(pack), refNumbers) };
  });
  return { ...contents, packs };
}

/** Those of a download's places that its list still has. A town loses none. */
export function stillWanted({ id, places }, lists) {
  if (!lists || !isOfList(id)) return places;
  const stops = new Set(listOf(id, lists)?.stops.map(({ placeId }) => placeId));
  return places.filter(({ refNumber }) => stops.has(refNumber));
}

/** The places that a pack lacks. One that only another pack has would go with that one. */
export function unfinishedAmong(contents, id, places) {
  const own = new Set(contents.packs[id]?.refNumbers);
  const unsettled = new Set(unsettledAmong(contents, places));
  return places.filter((place) => unsettled.has(place) || !own.has(place.refNumber));
}

/** A pack's former places that have files, and are in no downloaded list or town. */
export function leftoversOf(contents, id) {
  const wanted = Object.values(contents.packs).flatMap(({ refNumbers }) => refNumbers);
  return except(contents.packs[id]?.former, wanted).filter(
    (refNumber) => bytesOf(contents, [refNumber]) > 0,
  );
}

export function withPack(contents, { id, title, places }) {
  const earlier = contents.packs[id] ?? { refNumbers: [] };
  const refNumbers = [...new Set([...earlier.refNumbers, ...refNumbersOf(places)])];
  return { ...contents, packs: { ...contents.packs, [id]: { ...earlier, title, refNumbers } } };
}

function withOnly(contents, packs) {
  const held = new Set(Object.values(packs).flatMap(heldBy));
  const places = Object.entries(contents.places).filter(([refNumber]) => held.has(refNumber));
  return { packs, places: Object.fromEntries(places) };
}

/** Without a pack, and without the places that no other pack has. */
export function withoutPack(contents, id) {
  const { [id]: removed, ...packs } = contents.packs;
  return withOnly(contents, packs);
}

/** Without a pack's leftovers, which another list may have left over too. */
export function withoutLeftovers(contents, id) {
  const leftovers = leftoversOf(contents, id);
  const packs = mapPacks(contents, (pack) => ({ ...pack, former: except(pack.former, leftovers) }));
  return withOnly(contents, packs);
}

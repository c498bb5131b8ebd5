// What an import did is read off the passports before and after it, never off the merge's own
// steps, so the report stays true whatever the merge does.
import { countOf } from '../../utils/format.js';
import { partOfStop } from '../lists/listEdits.js';
import { byId } from './history.js';
import { described } from './losses.js';
import { CHOICES, visitsOf } from './marks.js';
import { partOfTakeaway, takeawaysOf, wordingOf } from './takeaways.js';

/** Gives a function that says which parts of a visit `others` lack, or null if they lack it all. */
function visitComparer(others) {
  const holders = new Map();
  for (const visit of others) {
    const holder = { visit, wordings: new Set(takeawaysOf(visit).map(wordingOf)) };
    for (const id of visit.ids) holders.set(id, holder);
  }
  return (visit) => {
    const held = [...new Set(visit.ids.map((id) => holders.get(id)))].filter(Boolean);
    if (held.length === 0) return null;
    const isSaid = (choice) => visit[choice] !== null || choice in visit.editedAt;
    const isHeld = (choice) => held.some((other) => other.visit[choice] === visit[choice]);
    const lacking = new Set(takeawaysOf(visit).map(wordingOf));
    for (const { wordings } of held) {
      const fewer = wordings.size < lacking.size ? wordings : lacking;
      for (const wording of fewer) if (wordings.has(wording)) lacking.delete(wording);
    }
    return [
      ...[...lacking].map(partOfTakeaway),
      ...CHOICES.filter((choice) => isSaid(choice) && !isHeld(choice)),
    ];
  };
}

function listComparer(others) {
  const lists = byId(others);
  return (list) => {
    const other = lists.get(list.id);
    if (!other) return null;
    const ranks = new Map(other.stops.map(({ placeId }, index) => [placeId, index]));
    const lacking = list.stops.filter(({ placeId }) => !ranks.has(placeId));
    const order = list.stops.flatMap(({ placeId }) => ranks.get(placeId) ?? []);
    return [
      ...lacking.map(partOfStop),
      ...(list.name === other.name ? [] : ['name']),
      ...(order.some((rank, index) => rank < order[index - 1]) ? ['order'] : []),
    ];
  };
}

const KINDS = {
  visits: { recordsOf: visitsOf, comparer: visitComparer, idsOf: ({ ids }) => ids },
  lists: { recordsOf: (lists) => lists, comparer: listComparer, idsOf: ({ id }) => [id] },
};

function reportOn(kind, passports) {
  const { recordsOf, comparer, idsOf } = KINDS[kind];
  const [before, file, after] = passports.map((passport) => recordsOf(passport[kind]));
  const lackedAfter = comparer(after);
  const lostFrom = (records) =>
    records.flatMap((copy) => {
      const lost = lackedAfter(copy);
      return lost?.length === 0 ? [] : described({ kind, copy, lost });
    });

  const replaced = lostFrom(before);
  const altered = new Set(replaced.flatMap(({ copy }) => idsOf(copy)));
  const news = after.map(comparer(before));
  const isUpdated = (record, index) =>
    news[index] && (news[index].length > 0 || idsOf(record).some((id) => altered.has(id)));

  const inFile = new Set(file.flatMap(idsOf));
  const deletedThere = byId(passports[1].deletions);
  const isSpared = (record) => idsOf(record).some((id) => deletedThere.has(id) && !inFile.has(id));
  const counts = {
    added: news.filter((parts) => !parts).length,
    updated: after.filter(isUpdated).length,
    deleted: replaced.filter(({ lost }) => !lost).length,
    spared: after.filter(isSpared).length,
  };
  return { counts, replaced, notTaken: lostFrom(file) };
}

/**
 * The counts for `visits` and `lists`; `notTaken`, what the file has and the passport still lacks;
 * and `replaced`, what the passport had and has no more. Both are losses, as in losses.js.
 * `spared` counts what the file deleted and a later change here kept.
 */
export function reportImport(before, file, after) {
  const [visits, lists] = Object.keys(KINDS).map((kind) => reportOn(kind, [before, file, after]));
  return {
    visits: visits.counts,
    lists: lists.counts,
    notTaken: [...visits.notTaken, ...lists.notTaken],
    replaced: [...visits.replaced, ...lists.replaced],
  };
}

const OUTCOMES = {
  added: 'added',
  updated: 'updated',
  deleted: 'deleted, as in the file',
  spared: 'deleted in the file but kept, having been changed here since',
};

/** The counts of a report, in sentences. */
export function describeImport({ visits, lists, notTaken }) {
  const sentences = Object.entries({ visit: visits, list: lists }).flatMap(([noun, counts]) =>
    Object.entries(OUTCOMES)
      .filter(([outcome]) => counts[outcome] > 0)
      .map(([outcome, words]) => `${countOf(counts[outcome], noun)} ${words}.`),
  );
  if (sentences.length > 0) return sentences.join(' ');
  return notTaken.length > 0
    ? 'The file had nothing newer than your passport.'
    : 'Everything in this file is already in your passport.';
}

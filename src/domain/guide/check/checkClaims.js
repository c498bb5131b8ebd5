import { distinctiveWords } from '../entries.js';
import { survivorsOf } from '../survivors.js';
import { hasWord, namesIn } from './names.js';
import { decadesIn, hasOnlyNumbers, isYear, numbersIn } from './numbers.js';
import { findQuote, indexSource, isSubstantial } from './quotes.js';
import { locateWords } from './words.js';

const LINK = /https?:\/\/|www\./i;
const isText = ({ type }) => type === 'record' || type === 'passage';

/** The supplied sources, each indexed only when a claim first needs it. */
function openShelf(supplied, place) {
  const indexes = new Map();
  const indexOf = (source) => {
    if (!indexes.has(source)) indexes.set(source, indexSource(source));
    return indexes.get(source);
  };
  const { name, address, city, county, state } = place;
  let everything;
  return {
    indexOf,
    byId: new Map(supplied.map((source) => [source.id, source])),
    identity: indexSource({ text: [name, address, city, county, state].join(', ') }),
    /** A quick, loose look through every source, for a lower-case word or a year. */
    mentions(word) {
      everything ??= supplied.map(({ text }) => text.toLowerCase()).join('\n');
      return everything.includes(word);
    },
  };
}

const isCited = (key, sources, shelf) =>
  hasWord(shelf.identity, key) || sources.some((source) => hasWord(shelf.indexOf(source), key));

/** A cited source must have each name, though the rest of a full name may come from another. */
function hasItsNames(words, sources, shelf) {
  return namesIn(words).every((name) => {
    const missing = name.filter(({ key }) => !isCited(key, sources, shelf));
    return !missing.includes(name.at(-1)) && missing.every(({ key }) => shelf.mentions(key));
  });
}

/** Whether a claim draws on another property's entry without saying whose it is. */
const borrowsFrom = ({ neighbour }, words, shelf) =>
  Boolean(neighbour) &&
  !distinctiveWords(neighbour).some(
    (key) => !hasWord(shelf.identity, key) && words.some((word) => word.key.startsWith(key)),
  );

const restsOnScan = (sources) => sources.some(({ type }) => type === 'file');

// "The 1930s" is an estimate; an exact year has to come from somewhere.
const exactYearsIn = (words) =>
  words.filter(({ raw }) => isYear(Number(raw)) && !decadesIn(words).includes(Number(raw)));

const areKnown = (words, sources, shelf) =>
  words.every(({ key }) => shelf.mentions(key) || isCited(key, sources, shelf));

function checkInference({ quotes, ...claim }, words, shelf) {
  const { sources } = claim;
  const holds =
    restsOnScan(sources) ||
    (areKnown([...namesIn(words).flat(), ...exactYearsIn(words)], sources, shelf) &&
      !sources.every((source) => borrowsFrom(source, words, shelf)));
  return holds ? { ...claim, kind: 'inference', quotes: [] } : null;
}

/** Its names go unchecked, since it may well ask about people whom the record left out. */
function checkQuestion(claim, words, shelf) {
  const { sources } = claim;
  const holds = restsOnScan(sources) || areKnown(exactYearsIn(words), sources, shelf);
  return holds ? { ...claim, quotes: [] } : null;
}

function checkFact(claim, words, shelf) {
  const { sources } = claim;
  if (restsOnScan(sources)) return checkInference(claim, words, shelf);

  const indexes = sources.map(shelf.indexOf);
  const found = claim.quotes.filter(Boolean).map((quote) => findQuote(quote, indexes));
  if (found.includes(null)) return null;
  if (!sources.some(isText)) return checkInference(claim, words, shelf);

  const quotes = found.filter(({ source }) => isText(source));
  const numbers = [shelf.identity, ...indexes].flatMap((index) => numbersIn(index.words));
  // "Two histories are cited" counts the things that it quotes.
  if (quotes.length > 1) numbers.push(quotes.length);
  const holds =
    quotes.some(isSubstantial) &&
    hasOnlyNumbers(words, numbers) &&
    hasItsNames(words, sources, shelf) &&
    !quotes.some(({ source }) => borrowsFrom(source, words, shelf));
  return holds ? { ...claim, quotes } : null;
}

const CHECKS = {
  fact: checkFact,
  inference: checkInference,
  question: checkQuestion,
};

function checkClaim({ sourceIds, ...claim }, shelf) {
  const sources = [...new Set(sourceIds)].map((id) => shelf.byId.get(id));
  if (sources.length === 0 || sources.includes(undefined) || LINK.test(claim.text)) return null;
  return CHECKS[claim.kind]({ ...claim, sources }, locateWords(claim.text), shelf);
}

/**
 * The exact checks, which cost nothing: the claims that pass, each with its `sources` and located
 * `quotes`, and the count of those dropped. What a fact means is left to the second reading.
 */
export function checkClaims(claims, supplied, place) {
  const shelf = openShelf(supplied, place);
  const kept = survivorsOf(claims.filter(Boolean), (claim) => checkClaim(claim, shelf));
  return { kept, dropped: claims.length - kept.length };
}

import { distinctiveWords } from '../entries.js';
import { contradicts } from './denials.js';
import { miscredits } from './doers.js';
import { overstates } from './doubts.js';
import { checkFigures } from './figures.js';
import { hasWord, namesIn } from './names.js';
import { isYear } from './numbers.js';
import { findQuote, indexSource, isSubstantial } from './quotes.js';
import { isOnSubject, tellsAnotherStory } from './subject.js';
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

function checkInference({ quotes, ...claim }, words, shelf) {
  const { sources } = claim;
  const isKnown = ({ key }) => shelf.mentions(key) || isCited(key, sources, shelf);
  // "The 1930s" is an estimate; an exact year has to come from somewhere.
  const years = words.filter(
    ({ raw }, index) => isYear(Number(raw)) && words[index + 1]?.raw !== 's',
  );
  const holds =
    sources.some(({ type }) => type === 'file') ||
    ([...namesIn(words).flat(), ...years].every(isKnown) &&
      !sources.every((source) => borrowsFrom(source, words, shelf)));
  return holds ? { ...claim, kind: 'inference', quotes: [] } : null;
}

function checkFact(claim, words, shelf) {
  const { sources } = claim;
  if (sources.some(({ type }) => type === 'file')) return checkInference(claim, words, shelf);

  const indexes = sources.map(shelf.indexOf);
  const found = claim.quotes.filter(Boolean).map((quote) => findQuote(quote, indexes));
  if (found.includes(null)) return null;
  if (!sources.some(isText)) return checkInference(claim, words, shelf);

  const quotes = found.filter(({ source }) => isText(source));
  const identity = shelf.identity.words;
  const figures = checkFigures(words, quotes, identity);
  const holds =
    quotes.some(isSubstantial) &&
    !figures.includes('wrong') &&
    hasItsNames(words, sources, shelf) &&
    isOnSubject(words, quotes, identity) &&
    !miscredits(words, quotes) &&
    !contradicts(words, quotes) &&
    !quotes.some(({ source }) => borrowsFrom(source, words, shelf));
  if (!holds) return null;

  const isUnproven =
    figures.includes('loose') ||
    overstates(words, quotes) ||
    tellsAnotherStory(words, quotes, identity);
  return { ...claim, kind: isUnproven ? 'inference' : 'fact', quotes };
}

const CHECKS = {
  fact: checkFact,
  inference: checkInference,
  question: (claim) => ({ ...claim, quotes: [] }),
};

function checkClaim({ sourceIds, ...claim }, shelf) {
  const sources = [...new Set(sourceIds)].map((id) => shelf.byId.get(id));
  if (sources.length === 0 || sources.includes(undefined) || LINK.test(claim.text)) return null;
  return CHECKS[claim.kind]({ ...claim, sources }, locateWords(claim.text), shelf);
}

/**
 * The claims that their sources bear out, each with its `sources` and located `quotes`, and the
 * count of those dropped. docs/guide.md lists the rules and what they cannot catch.
 */
export function checkClaims(claims, supplied, place) {
  const shelf = openShelf(supplied, place);
  const kept = claims.map((claim) => claim && checkClaim(claim, shelf)).filter(Boolean);
  return { kept, dropped: claims.length - kept.length };
}

import { HEDGES } from '../englishWords.js';
import { phraseOf } from './words.js';

const ASIDE_OPENERS = ['who', 'which', 'such'];
const HEARSAY =
  /\b(?:according to (?:\w+ ){0,2}(?:tradition|legend|lore)|tradition (?:holds|has it|says|states)|(?:is|are|was|were|been) (?:said|thought|reputed|claimed))\b/;
const SEEMING =
  /\b(?:(?:appears?|seems?) (?:to|that)|(?:unclear|unknown|uncertain) (?:whether|if))\b/;

// With a capital, "May" is the month.
const isHedge = ({ raw, key }) => HEDGES.has(key) && raw !== 'May' && raw !== 'MAY';

const isHedged = (words) =>
  words.some(isHedge) || [HEARSAY, SEEMING].some((phrase) => phrase.test(phraseOf(words)));

/** In "he may have asked Ward, who bought the land", the purchase is not in doubt. */
const isAside = ({ leadIn, words }) =>
  [...leadIn.slice(-2), ...words.slice(0, 2)].some(
    ({ key, gap }) => gap.includes(',') && ASIDE_OPENERS.includes(key),
  );

// A "may" later in the sentence doubts only what follows it; "according to legend" doubts it all.
const isDoubted = (quote) =>
  isAside(quote)
    ? isHedged(quote.words)
    : isHedged([...quote.leadIn, ...quote.words]) || HEARSAY.test(phraseOf(quote.inFull));

/** Whether the claim is sure of something that its source only supposes or repeats. */
export const overstates = (claimWords, quotes) => !isHedged(claimWords) && quotes.some(isDoubted);

import { wordSet } from '../../utils/wordTables.js';

/** Words that say nothing about a claim's subject, folded as `foldText` folds them. */
export const FUNCTION_WORDS = wordSet(`a about above according across after against all almost along
  already also although always am among an and another any are around as at be because been before
  behind being below beneath beside besides between beyond both but by can could despite did do
  does during each earlier early either even every few first for former from had has have he her
  here hers him his how however i if in inside instead into is it its itself just last late later
  like little longer many may meanwhile might more most much near nearby neither never next no none nor
  not nothing now of off on once one only onto or other others our out outside over own perhaps
  several she should since so some soon still such than that the their them then there these they
  this those though through throughout to today together too toward under unlike until up upon
  very was we were what whatever when where whether which while who whoever whom whose why will
  with within without would yet you`);

/** How a claim speaks of its sources and its subject, which the sources need not repeat. */
export const FRAMING_WORDS = wordSet(`nomination nominations nominated national register historic
  places record records file form page pages source sources author says said calls called names
  describes notes lists listed listing gives cites cited reports states credits judges place building
  house library congress united american`);

export const NEGATIONS = wordSet(`not no never neither nor none nothing nobody without cannot isnt
  wasnt werent arent didnt doesnt hasnt hadnt`);

/** Words by which a source stops short of asserting something. */
export const HEDGES = wordSet(`may might probably possibly perhaps likely presumably reportedly
  reputedly allegedly supposedly apparently assumed assuming believed suggest suggests suggested
  attributed rumored legend purportedly`);

const meaning = (word, others) => others.split(' ').map((other) => [other, word]);

/** The deeds that a guide tells of most often, and seldom in the form's own word. */
export const SYNONYMS = new Map([
  ...meaning('built', 'build builder erected erection constructed construction completed dates'),
  ...meaning('designed', 'architect architects'),
  ...meaning('bought', 'purchased purchase acquired'),
  ...meaning('died', 'death'),
  ...meaning('demolished', 'razed'),
]);

const counted = (words, first, step) =>
  words.split(/\s+/).map((word, index) => [word, first + index * step]);

export const NUMBER_WORDS = new Map([
  ...counted(
    `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
     sixteen seventeen eighteen nineteen`,
    1,
    1,
  ),
  ...counted(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
     fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
    1,
    1,
  ),
  ...counted('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ['dozen', 12],
]);

export const MULTIPLIERS = new Map([
  ['hundred', 100],
  ['thousand', 1e3],
  ['million', 1e6],
  ['billion', 1e9],
]);

import { NEGATIONS } from '../englishWords.js';
import { isContentWord, phraseOf, stemOf, stemsOf } from './words.js';

const REACH = 5;
const OPPOSITE = /^(?:un|non|ir|a(?=symm|typ)|in(?=elig|compl|signif))(?=.{5})/;
const DISMISSAL =
  /\b(?:no (?:\w+ )?(?:evidence|proof|records?|documentation|basis)|not true|wrongly|erroneously|mistakenly|incorrectly|falsely)\b(.*)/;

// "No. 13", "not only" and "no doubt" deny nothing.
const isDenial = ({ key }, index, words) =>
  NEGATIONS.has(key) && !/^(?:\d|only$|doubt$)/.test(words[index + 1]?.key);

/** Some words with "unaltered" and "non-contributing" spelled out as "not altered". */
const spellOut = (words) =>
  words.flatMap(({ key }) => {
    if (key === 'non') return { key: 'not' };
    return OPPOSITE.test(key) && !key.startsWith('under')
      ? [{ key: 'not', isPrefix: true }, { key: key.replace(OPPOSITE, '') }]
      : { key };
  });

/** The stems that each denial bears on: "great" and "alter" in "has not been greatly altered". */
const deniedStems = (words) =>
  words.flatMap((word, index) => {
    if (!isDenial(word, index, words)) return [];
    const following = words.slice(index + 1, index + REACH).filter(isContentWord);
    return following.slice(0, following[0]?.key.endsWith('ly') ? 2 : 1).map(stemOf);
  });

/** Whether `denier` denies something that `other` states, with no "not" anywhere in it. */
function deniesWhatIsStated(denier, other) {
  if (other.some((word, index) => !word.isPrefix && isDenial(word, index, other))) return false;
  const [stated, alsoDenied] = [stemsOf(other), deniedStems(other)];
  return deniedStems(denier).some((stem) => stated.has(stem) && !alsoDenied.includes(stem));
}

/** Whether the claim is mostly what follows a "there is no evidence that" or a "wrongly". */
function isDismissed(claimWords, { inFull }) {
  const dismissed = DISMISSAL.exec(phraseOf(inFull))?.[1];
  if (!dismissed || claimWords.some(isDenial) || DISMISSAL.test(phraseOf(claimWords))) return false;
  const scope = stemsOf(dismissed.split(' ').map((key) => ({ key })));
  const stems = [...stemsOf(claimWords)];
  return stems.filter((stem) => scope.has(stem)).length > stems.length / 2;
}

export function contradicts(claimWords, quotes) {
  const claimed = spellOut(claimWords);
  const quoted = spellOut(
    quotes.flatMap(({ leadIn, words }) => [...leadIn.slice(-REACH), ...words]),
  );
  return (
    deniesWhatIsStated(quoted, claimed) ||
    deniesWhatIsStated(claimed, quoted) ||
    quotes.some((quote) => isDismissed(claimWords, quote))
  );
}

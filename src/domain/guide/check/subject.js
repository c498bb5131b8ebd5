import { namesIn } from './names.js';
import { isDeed, stemOf, stemsOf } from './words.js';

const LEAST_OVERLAP = 0.5;

/** A source's stems, with its hyphenated words also read as one: "lime-stone" may end a line. */
function sourceStemsOf(words) {
  const mended = words.flatMap(({ key, gap }, index) =>
    index > 0 && gap.startsWith('-') ? [{ key: words[index - 1].key + key }] : [],
  );
  return stemsOf([...words, ...mended]);
}

const without = (stems, others) => [...stems].filter((stem) => !others.has(stem));

/** Whether the quotes are about what the claim says, apart from naming the same place. */
export function isOnSubject(claimWords, quotes, identityWords) {
  const beyondName = without(stemsOf(claimWords), stemsOf(identityWords));
  const stems = beyondName.length > 0 ? beyondName : [...stemsOf(claimWords)];
  const quoted = sourceStemsOf(quotes.flatMap(({ words }) => words));
  const nearby = sourceStemsOf(quotes.flatMap((quote) => quote.nearby));
  return (
    stems.some((stem) => quoted.has(stem)) &&
    stems.filter((stem) => nearby.has(stem)).length >= stems.length * LEAST_OVERLAP
  );
}

/** Whether only names and figures tie a deed to its quotes: "burned in 1871", "built in 1871". */
export function tellsAnotherStory(claimWords, quotes, identityWords) {
  const deeds = stemsOf(claimWords.filter(isDeed));
  if (deeds.size === 0) return false;
  const figures = claimWords.filter(({ key }) => /^\d/.test(key));
  const labels = [...identityWords, ...namesIn(claimWords).flat(), ...figures].map(stemOf);
  const story = [...without(stemsOf(claimWords), new Set(labels)), ...deeds];
  const told = sourceStemsOf(quotes.flatMap(({ nearby }) => nearby));
  return !story.some((stem) => told.has(stem));
}

import { itemsOf } from '../../src/domain/place/placeText.js';
import { anyOf, FIELD } from '../../src/domain/search/indexTerms.js';
import { STYLE_WORDS, THEMES } from '../../src/domain/search/topics/themes.js';
import { TYPES } from '../../src/domain/search/topics/types.js';
import { pluralOf, storedWords } from '../../src/domain/search/words.js';
import { wordSet } from '../../src/utils/wordTables.js';
import { countEach, groupBy, memoize } from '../collections.js';
import { withoutBorrowedTypes } from './borrowedNames.js';

const END_OF_NAME = '$';
// "Church Street" is no church, and "Mill Creek" no mill.
const AFTER_A_NAMESAKE = wordSet(`st street avenue road lane drive creek river run hill hills valley
  springs point rock county township heights city grove square brook pond mountain beach inn control`);
const LEAST_OF_A_TYPE = 10;
const LEAST_SHARE_AT_END = 0.2;
const SCHOOL_OF_DESIGN = /^(Prairie|Chicago) school$/i;
const NO_TYPES = wordSet('place site building structure property main north south east west');

const signWords = (phrase) =>
  phrase.endsWith(END_OF_NAME) ? [...storedWords(phrase), END_OF_NAME] : storedWords(phrase);

/** Gives `words => topics`: those that have a phrase, under `signsOf`, among the words. */
function phraseFinder(topics, signsOf) {
  const signs = topics.flatMap((topic) =>
    signsOf(topic).map((phrase) => ({ topic, phrase: signWords(phrase) })),
  );
  const byFirstWord = groupBy(signs, ({ phrase }) => phrase[0]);
  return (words) => {
    const found = [];
    words.forEach((word, at) =>
      byFirstWord.get(word)?.forEach(({ topic, phrase }) => {
        const isThere = phrase.every((each, index) => each === (words[at + index] ?? END_OF_NAME));
        if (isThere && !AFTER_A_NAMESAKE.has(words[at + phrase.length])) found.push(topic);
      }),
    );
    return found;
  };
}

const valuesOf = (places, field) => [...new Set(places.flatMap((place) => itemsOf(place[field])))];

/** Each word that ends many names, as a type. Only its plural asks for it: it may be a name too. */
function derivedTypes(texts, topics) {
  const taken = new Set(topics.flatMap(({ asked }) => asked));
  const uses = countEach(texts.flatMap(({ name }) => name));
  return [...countEach(texts.map(({ name }) => name.at(-1) ?? ''))]
    .filter(([word, count]) => count >= LEAST_OF_A_TYPE && /^[a-z]{2,}[^s\d]$/.test(word))
    .filter(([word, count]) => count >= uses.get(word) * LEAST_SHARE_AT_END)
    .filter(([word]) => !taken.has(word) && !NO_TYPES.has(word) && !AFTER_A_NAMESAKE.has(word))
    .map(([word]) => ({
      group: 'type',
      title: pluralOf(word),
      asked: [pluralOf(word)],
      named: [word],
    }));
}

function styleGroups(styles) {
  return [...STYLE_WORDS].flatMap(([phrase, parts]) => {
    const hasPart = (words) =>
      parts.some((part) => storedWords(part).every((word) => words.includes(word)));
    const members = styles.filter(({ title }) => hasPart(storedWords(title)));
    const title = parts[0].replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
    return members.length > 0 ? { phrase, kind: 'style', title, topics: members } : [];
  });
}

/**
 * Sorts places into types, themes and styles. Gives each place's index `terms`, and the `phrases`
 * that ask for a topic, each with the FTS expression of its `members`.
 */
export function findTopics(texts) {
  const places = texts.map(({ place }) => place);
  const listed = [
    ...TYPES.map((type) => ({ ...type, group: 'type' })),
    ...THEMES.map((theme) => ({ ...theme, group: 'theme' })),
  ];
  const own = (group, field) =>
    valuesOf(places, field).map((title) => ({
      group,
      title,
      asked: [title, ...(title.includes('/') ? title.split('/') : [])],
      named: [],
      [group === 'style' ? 'styles' : 'areas']: [title],
    }));
  // "Lustron house" is seldom given as a style, and names find far more of them.
  const typeWords = new Set(TYPES.flatMap(({ asked }) => asked));
  const styles = own('style', 'style').filter(
    ({ title }) =>
      !typeWords.has(title.split(' ').at(-1).toLowerCase()) || SCHOOL_OF_DESIGN.test(title),
  );
  const topics = [
    ...listed,
    ...derivedTypes(texts, listed),
    ...own('theme', 'significance'),
    ...styles,
  ];
  topics.forEach((topic, id) =>
    Object.assign(topic, { term: FIELD.topic + id.toString(36), count: 0 }),
  );

  const inName = phraseFinder(topics, ({ named, asked }) => named ?? asked);
  const inSummary = phraseFinder(listed, ({ told = [] }) => told);
  const byValue = groupBy(
    topics.flatMap((topic) =>
      ['areas', 'styles', 'kind'].flatMap((list) =>
        (topic[list] ?? []).map((value) => ({ topic, key: `${list} ${value}` })),
      ),
    ),
    ({ key }) => key,
  );

  const townWords = memoize((city) => storedWords(city));
  const terms = texts.map(({ place, name, otherNames, county }) => {
    const localities = [townWords(place.city), county];
    const values = [
      `kind ${place.kind}`,
      place.isLandmark && 'kind landmark',
      ...itemsOf(place.significance).map((value) => `areas ${value}`),
      ...itemsOf(place.style).map((value) => `styles ${value}`),
    ];
    const found = new Set([
      ...[name, ...otherNames].flatMap((words) => inName(withoutBorrowedTypes(words, localities))),
      ...(place.summary ? inSummary(storedWords(place.summary.text)) : []),
      ...values.flatMap((key) => byValue.get(key) ?? []).map(({ topic }) => topic),
    ]);
    for (const topic of found) topic.count += 1;
    return [...found].map(({ term }) => term);
  });

  const asked = topics.flatMap((topic) =>
    topic.asked.map((phrase) => ({
      phrase,
      kind: topic.group,
      title: topic.title,
      topics: [topic],
    })),
  );
  const phrases = [...styleGroups(styles), ...asked]
    .map(({ topics: members, ...phrase }) => ({
      ...phrase,
      count: members.reduce((sum, { count }) => sum + count, 0),
      members: anyOf(members.map(({ term }) => term)),
    }))
    .filter(({ count }) => count > 0);
  return { terms, phrases };
}

import { findRoads } from '../along.js';
import { phrasesAmong, regionsBeginning } from './phrases.js';
import { readQuery } from './readQuery.js';
import { regionResults } from './regionResults.js';
import { findTopic } from './topics.js';
import { isRegion, regionsNamed } from '../../../domain/search/phrases.js';
import { topicQuestions } from '../../../domain/search/topics/question.js';
import { respelled } from '../../../domain/search/slips.js';
import { foldedWords } from '../../../domain/search/words.js';

const SHORTEST_START = 3;
// A bare "highway 1" is some 45 roads in as many states.
const MOST_ROADS = 12;

/** The words with the last completed as a state or large town, where it follows a topic. */
function completed(register, { typed, phrases }) {
  const last = typed.length - 1;
  const followsTopic = phrases.some(
    (phrase) => !isRegion(phrase) && phrase.first === 0 && phrase.last < last,
  );
  if (!followsTopic || typed[last].length < SHORTEST_START) return typed;
  const [region] = regionsBeginning(register, typed[last]);
  return region ? [...typed.slice(0, last), ...foldedWords(region.title)] : typed;
}

/**
 * The `topic` or `regions` that a query would name but for a slip or an unfinished last word, and
 * the text as it was `respelled`; null if there are none.
 */
export function nearlyNamed(register, query, options) {
  const typed = completed(register, { ...query, typed: respelled(query) });
  if (typed.join() === query.typed.join()) return null;
  const phrases = phrasesAmong(register, typed);
  if (regionsNamed(phrases, 0, typed.length - 1).length > 0) {
    return { regions: regionResults(register, { typed, phrases }, options.position) };
  }
  if (topicQuestions(typed, phrases).every(({ isMeant }) => !isMeant)) return null;
  const topic = findTopic(register, readQuery(register, typed), options);
  return topic?.isMeant ? { topic, respelled: topic.text } : null;
}

export const roadResults = (register, text) => findRoads(register, text).slice(0, MOST_ROADS);

import { uniqBy } from 'es-toolkit/array/uniqBy';
import { topicPlaces } from './topics.js';

/** The places that a search shows, followed by those of its topic that did not fit. */
export function wholeResults(register, { places, topic }, { position, filters }) {
  if (!topic) return places;
  const whole = topicPlaces(register, topic.text, { near: position, filters });
  return uniqBy([...places, ...whole.places], ({ refNumber }) => refNumber);
}

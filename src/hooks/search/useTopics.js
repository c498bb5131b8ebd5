import { useMemo } from 'react';
import { TOPIC_IDEAS } from '../../domain/search/topics/ideas.js';
import { knownTopics, topicPlaces } from '../../services/register/search/topics.js';
import { useRegister } from '../common/useRegister.js';
import { useFilteredPlaces } from '../filters/useFilteredPlaces.js';

const NO_PLACES = [];

/** The whole set that a text asks for, as PlacesScreen takes it. `topic` is null if it names none. */
export function useTopic(text, near) {
  const register = useRegister();
  const topic = useMemo(() => topicPlaces(register, text, { near }), [register, text, near]);
  return { topic, set: useFilteredPlaces(topic?.places ?? NO_PLACES) };
}

/** Groups of topics that this register has places for. */
export function useTopicIdeas() {
  const register = useRegister();
  return useMemo(
    () =>
      TOPIC_IDEAS.map(({ title, texts }) => ({
        title,
        texts: knownTopics(register, texts),
      })).filter(({ texts }) => texts.length > 0),
    [register],
  );
}

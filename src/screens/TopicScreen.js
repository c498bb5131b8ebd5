import { useRoute } from '@react-navigation/native';
import PlacesScreen from '../components/browse/PlacesScreen.js';
import ShowOnMapButton from '../components/browse/ShowOnMapButton.js';
import NotFound from '../components/common/NotFound.js';
import { countsText } from '../domain/browse/progress.js';
import { usePosition } from '../hooks/nearby/usePosition.js';
import { useTopic } from '../hooks/search/useTopics.js';

export default function TopicScreen() {
  const text = String(useRoute().params?.q ?? '');
  const { position } = usePosition();
  const { topic, set } = useTopic(text, position);
  if (!topic) return <NotFound title="No listed place belongs to this topic" />;
  return (
    <PlacesScreen
      title={topic.title}
      subtitle={countsText(set.counts)}
      actions={<ShowOnMapButton focus={{ topic: text }} />}
      set={set}
      firstSort={topic.isNearMe ? 'nearest' : 'known'}
      testID="topic-screen"
    />
  );
}

import { useRoute } from '@react-navigation/native';
import NotFound from '../components/common/NotFound.js';
import Screen from '../components/common/Screen.js';
import PlaceList from '../components/place/PlaceList.js';
import { useTaggedPlaces } from '../hooks/place/useTaggedPlaces.js';
import { countOf } from '../utils/format.js';

const RELATIONS = { architect: 'by this architect or builder', style: 'in this style' };

export default function TaggedScreen() {
  const { field, value } = useRoute().params;
  const { count, places, showMore } = useTaggedPlaces(field, value);
  if (count === 0) return <NotFound title="No listed place has this architect or style" />;
  return (
    <Screen
      title={value}
      subtitle={`${countOf(count, 'place')} ${RELATIONS[field]}`}
      testID="tagged-screen"
    >
      <PlaceList places={places} onEndReached={showMore} />
    </Screen>
  );
}

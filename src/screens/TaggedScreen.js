import { useRoute } from '@react-navigation/native';
import PlacesScreen from '../components/browse/PlacesScreen.js';
import NotFound from '../components/common/NotFound.js';
import { countsText } from '../domain/browse/progress.js';
import { useTaggedPlaces } from '../hooks/place/useTaggedPlaces.js';

const RELATIONS = { architect: 'by this architect or builder', style: 'in this style' };

export default function TaggedScreen() {
  const { field, value } = useRoute().params;
  const { isKnown, ...set } = useTaggedPlaces(field, value);
  if (!isKnown) return <NotFound title="No listed place has this architect or style" />;
  return (
    <PlacesScreen
      title={value}
      subtitle={`${countsText(set.counts)} ${RELATIONS[field]}`}
      findLabel="Find a place or town"
      findsTowns
      set={set}
      testID="tagged-screen"
    />
  );
}

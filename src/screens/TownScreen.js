import { useRoute } from '@react-navigation/native';
import BrowseList from '../components/browse/BrowseList.js';
import ShowOnMapButton from '../components/browse/ShowOnMapButton.js';
import NotFound from '../components/common/NotFound.js';
import PlaceRow from '../components/place/PlaceRow.js';
import { NO_TOWN_LABEL, STATE_NAMES } from '../data/states.js';
import { useTown } from '../hooks/browse/useRegions.js';
import { countOf } from '../utils/format.js';
import { kindAndYearOf } from '../domain/place/placeText.js';

const renderPlace = ({ item }) => <PlaceRow place={item} detail={kindAndYearOf(item)} />;

export default function TownScreen() {
  const { params } = useRoute();
  const state = params.state.toUpperCase();
  const town = useTown(state, params.town);
  if (!town) return <NotFound title={`The register lists nothing in ${params.town}, ${state}`} />;

  const name = town.city || NO_TOWN_LABEL;
  return (
    <BrowseList
      title={name}
      subtitle={`${countOf(town.places.length, 'place')} · ${STATE_NAMES[state]}`}
      actions={<ShowOnMapButton focus={{ state, town: name }} />}
      findLabel="Find a place"
      items={town.places}
      keyOf={({ refNumber }) => refNumber}
      renderItem={renderPlace}
      testID="town-screen"
    />
  );
}

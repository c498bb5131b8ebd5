import { useRoute } from '@react-navigation/native';
import PlacesScreen from '../components/browse/PlacesScreen.js';
import ShowOnMapButton from '../components/browse/ShowOnMapButton.js';
import NotFound from '../components/common/NotFound.js';
import OfflineButton from '../components/offline/OfflineButton.js';
import { NO_TOWN_LABEL, STATE_NAMES } from '../data/states.js';
import { countsText } from '../domain/browse/progress.js';
import { kindAndYearOf } from '../domain/place/placeText.js';
import { useRegionPlaces } from '../hooks/browse/useRegions.js';

export default function TownScreen() {
  const { params } = useRoute();
  const state = params.state.toUpperCase();
  const { name, ...set } = useRegionPlaces(state, 'city', params.town);
  if (name === null) {
    return <NotFound title={`The register lists nothing in ${params.town}, ${state}`} />;
  }

  const town = name || NO_TOWN_LABEL;
  return (
    <PlacesScreen
      title={town}
      subtitle={`${countsText(set.counts)} · ${STATE_NAMES[state]}`}
      actions={<ShowOnMapButton focus={{ state, town }} />}
      renderActions={(places) => (
        <OfflineButton id={`town/${state}/${town}`} title={`${town}, ${state}`} places={places} />
      )}
      set={set}
      detailFor={kindAndYearOf}
      testID="town-screen"
    />
  );
}

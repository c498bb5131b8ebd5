import { useRoute } from '@react-navigation/native';
import PlacesScreen from '../components/browse/PlacesScreen.js';
import ShowOnMapButton from '../components/browse/ShowOnMapButton.js';
import NotFound from '../components/common/NotFound.js';
import { STATE_NAMES } from '../data/states.js';
import { countyName } from '../domain/browse/counties.js';
import { countsText } from '../domain/browse/progress.js';
import { kindAndTownOf } from '../domain/place/placeText.js';
import { useRegionPlaces } from '../hooks/browse/useRegions.js';

export default function CountyScreen() {
  const { params } = useRoute();
  const state = params.state.toUpperCase();
  const { name, ...set } = useRegionPlaces(state, 'county', params.county);
  if (name === null) {
    return <NotFound title={`The register has no county named ${params.county} in ${state}`} />;
  }

  return (
    <PlacesScreen
      title={countyName(name, state)}
      subtitle={`${countsText(set.counts)} · ${STATE_NAMES[state]}`}
      actions={<ShowOnMapButton focus={name ? { state, county: name } : { state }} />}
      findLabel="Find a place or town"
      findsTowns
      set={set}
      detailFor={kindAndTownOf}
      testID="county-screen"
    />
  );
}

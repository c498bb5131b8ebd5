import PlacesScreen from '../components/browse/PlacesScreen.js';
import { placeShape } from '../components/place/placeShape.js';
import { withPlace } from '../components/place/withPlace.js';
import { countsText } from '../domain/browse/progress.js';
import { usePlacesInside } from '../hooks/place/useWaysOnward.js';

function InsideScreen({ place }) {
  const set = usePlacesInside(place);
  return (
    <PlacesScreen
      title={place.name}
      subtitle={`${countsText(set.counts)} inside its outline`}
      set={set}
      testID="inside-screen"
    />
  );
}

InsideScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(InsideScreen);

import { useNavigation } from '@react-navigation/native';
import { wayTo } from '../../domain/place/placeText.js';
import { useWaysOnward } from '../../hooks/place/useWaysOnward.js';
import { countOf } from '../../utils/format.js';
import ListRow from '../common/ListRow.js';
import { placeShape } from './placeShape.js';
import RelatedPlaces from './RelatedPlaces.js';

const INSIDE_SHOWN = 4;
// A pin is seldom truer than this, and two on one spot have no direction.
const SAME_SPOT_METERS = 10;

const wayFromPlace = (place) =>
  place.meters < SAME_SPOT_METERS ? 'At the same spot' : `${wayTo(place)} of this place`;

/** The end of Place Detail: its district, the places inside it, and its nearest neighbours. */
export default function WaysOnward({ place }) {
  const navigation = useNavigation();
  const { districts, inside, nearest } = useWaysOnward(place);
  return (
    <>
      <RelatedPlaces
        title="It stands in"
        note="Going by outlines, which are approximate."
        places={districts}
        testID="districts-around"
      />
      <RelatedPlaces
        title="Inside this district"
        note="Places with a listing of their own, within its approximate outline."
        places={inside.slice(0, INSIDE_SHOWN)}
        testID="places-inside"
      >
        {inside.length > INSIDE_SHOWN && (
          <ListRow
            icon="list"
            title={`All ${countOf(inside.length, 'place')}`}
            onPress={() => navigation.push('Inside', { refNumber: place.refNumber })}
            testID="open-inside"
          />
        )}
      </RelatedPlaces>
      <RelatedPlaces title="Nearby" places={nearest} detailFor={wayFromPlace} testID="nearest" />
    </>
  );
}

WaysOnward.propTypes = { place: placeShape.isRequired };

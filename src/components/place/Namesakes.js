import { useNamesakes } from '../../hooks/place/useNamesakes.js';
import { placeShape } from './placeShape.js';
import RelatedPlaces from './RelatedPlaces.js';

export default function Namesakes({ place }) {
  return (
    <RelatedPlaces
      title="Also listed under this name"
      note="Each is a listing of its own, with its own number."
      places={useNamesakes(place)}
      testID="namesakes"
    />
  );
}

Namesakes.propTypes = { place: placeShape.isRequired };

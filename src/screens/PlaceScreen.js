import AppText from '../components/common/AppText.js';
import Notice from '../components/common/Notice.js';
import GuideCard from '../components/guide/GuideCard.js';
import PlaceMapCard from '../components/map/PlaceMapCard.js';
import NominationCard from '../components/nomination/NominationCard.js';
import PhotosCard from '../components/photos/PhotosCard.js';
import PlaceActions from '../components/place/PlaceActions.js';
import PlacePage from '../components/place/PlacePage.js';
import { placeShape } from '../components/place/placeShape.js';
import RecordCard from '../components/place/RecordCard.js';
import { withPlace } from '../components/place/withPlace.js';
import { placeSentence } from '../domain/place/placeSentence.js';

function PlaceScreen({ place }) {
  return (
    <PlacePage place={place}>
      <AppText variant="prose" selectable testID="place-sentence">
        {placeSentence(place)}
      </AppText>
      <PlaceActions place={place} />
      <GuideCard place={place} />
      <PhotosCard place={place} />
      <RecordCard place={place} />
      <NominationCard place={place} />
      <PlaceMapCard place={place} />
      <Notice
        title="Listed does not mean open to the public"
        detail="Many listed places are private homes or private land. Check before you visit."
      />
    </PlacePage>
  );
}

PlaceScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(PlaceScreen);

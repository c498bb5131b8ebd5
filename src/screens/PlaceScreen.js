import AfterFirstPaint from '../components/common/AfterFirstPaint.js';
import Notice from '../components/common/Notice.js';
import GuideCard from '../components/guide/GuideCard.js';
import PlaceMapCard from '../components/map/PlaceMapCard.js';
import NominationCard from '../components/nomination/NominationCard.js';
import PhotosCard from '../components/photos/PhotosCard.js';
import Namesakes from '../components/place/Namesakes.js';
import PlaceActions from '../components/place/PlaceActions.js';
import PlaceAddress from '../components/place/PlaceAddress.js';
import PlacePage from '../components/place/PlacePage.js';
import { placeShape } from '../components/place/placeShape.js';
import RecordCard from '../components/place/RecordCard.js';
import Story from '../components/place/Story.js';
import StyleCard from '../components/place/StyleCard.js';
import WaysOnward from '../components/place/WaysOnward.js';
import { withPlace } from '../components/place/withPlace.js';
import { useRememberOpened } from '../hooks/search/useRecentPlaces.js';

function PlaceScreen({ place }) {
  useRememberOpened(place);
  return (
    <PlacePage place={place}>
      <PlaceAddress place={place} />
      <Story place={place} />
      <PlaceActions place={place} />
      <AfterFirstPaint>
        <GuideCard place={place} />
        <Namesakes place={place} />
        <StyleCard place={place} />
        <PhotosCard place={place} />
        <PlaceMapCard place={place} />
        <Notice
          title="Listed does not mean open to the public"
          detail="Many listed places are private homes or private land. Check before you visit."
        />
        <NominationCard place={place} />
        <RecordCard place={place} />
        <WaysOnward place={place} />
      </AfterFirstPaint>
    </PlacePage>
  );
}

PlaceScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(PlaceScreen);

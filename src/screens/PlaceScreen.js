import Page from '../components/common/Page.js';
import Screen from '../components/common/Screen.js';
import GuideCard from '../components/guide/GuideCard.js';
import PlaceMapCard from '../components/map/PlaceMapCard.js';
import NominationCard from '../components/nomination/NominationCard.js';
import VisitButton from '../components/passport/VisitButton.js';
import PhotosCard from '../components/photos/PhotosCard.js';
import { placeShape } from '../components/place/placeShape.js';
import { withPlace } from '../components/place/withPlace.js';
import ThenAndNowButton from '../components/thenAndNow/ThenAndNowButton.js';

function PlaceScreen({ place }) {
  return (
    <Screen title={place.name} testID="place-screen">
      <Page>
        <VisitButton place={place} />
        <ThenAndNowButton place={place} />
        <GuideCard place={place} />
        <PhotosCard place={place} />
        <NominationCard place={place} />
        <PlaceMapCard place={place} />
      </Page>
    </Screen>
  );
}

PlaceScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(PlaceScreen);

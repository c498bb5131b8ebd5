import AppText from '../components/common/AppText.js';
import Notice from '../components/common/Notice.js';
import Page from '../components/common/Page.js';
import Screen from '../components/common/Screen.js';
import GuideCard from '../components/guide/GuideCard.js';
import PlaceMapCard from '../components/map/PlaceMapCard.js';
import NominationCard from '../components/nomination/NominationCard.js';
import PhotosCard from '../components/photos/PhotosCard.js';
import PlaceActions from '../components/place/PlaceActions.js';
import PlaceHero from '../components/place/PlaceHero.js';
import { placeShape } from '../components/place/placeShape.js';
import RecordCard from '../components/place/RecordCard.js';
import { withPlace } from '../components/place/withPlace.js';
import { KINDS } from '../data/kinds.js';
import { placeSentence } from '../utils/placeSentence.js';

function PlaceScreen({ place }) {
  return (
    <Screen title={KINDS[place.kind].label} testID="place-screen">
      <Page hero={<PlaceHero place={place} />}>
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
      </Page>
    </Screen>
  );
}

PlaceScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(PlaceScreen);

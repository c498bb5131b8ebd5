import { useNavigation, useRoute } from '@react-navigation/native';
import NotFound from '../components/common/NotFound.js';
import Screen from '../components/common/Screen.js';
import GuideView from '../components/guide/GuideView.js';
import ViewTabs from '../components/guide/ViewTabs.js';
import { placeShape } from '../components/place/placeShape.js';
import { withPlace } from '../components/place/withPlace.js';
import { VIEW_IDS } from '../domain/guide/guideViews.js';
import { localityOf } from '../domain/place/placeText.js';

function GuideScreen({ place }) {
  const navigation = useNavigation();
  const { view = VIEW_IDS[0] } = useRoute().params;
  if (!VIEW_IDS.includes(view)) return <NotFound title="The guide has no such view" />;
  const choose = (chosen) => navigation.setParams({ view: chosen });
  return (
    <Screen title={place.name} subtitle={localityOf(place)} testID="guide-screen">
      <ViewTabs view={view} onChoose={choose} />
      <GuideView key={view} place={place} view={view} onChoose={choose} />
    </Screen>
  );
}

GuideScreen.propTypes = { place: placeShape.isRequired };

export default withPlace(GuideScreen);

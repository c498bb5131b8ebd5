import Screen from '../components/common/Screen.js';
import Page from '../components/common/Page.js';
import NearMe from '../components/nearby/NearMe.js';
import FilterBar from '../components/filters/FilterBar.js';
import { useAboutRegister } from '../hooks/useAboutRegister.js';
import { countOf } from '../utils/format.js';

export default function BrowseScreen() {
  const { counts } = useAboutRegister();
  return (
    <Screen
      isRoot
      title="Historic Places"
      subtitle={countOf(counts.places, 'place')}
      testID="browse-screen"
    >
      <FilterBar />
      <Page hero={<NearMe />} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import RegionList from '../components/browse/RegionList.js';
import RegionRow from '../components/browse/RegionRow.js';
import RegisterNotice from '../components/browse/RegisterNotice.js';
import ListsRow from '../components/lists/ListsRow.js';
import NearMe from '../components/nearby/NearMe.js';
import { useRegions } from '../hooks/browse/useRegions.js';
import { countOf } from '../utils/format.js';

export default function BrowseScreen() {
  const navigation = useNavigation();
  const { regions, counts, tally } = useRegions('state');
  return (
    <RegionList
      isRoot
      title="Historic Places"
      subtitle={`${countOf(counts.count, 'place')} on the National Register`}
      findLabel="Find a state or territory"
      regions={regions}
      tally={tally}
      header={
        <>
          <RegisterNotice />
          <NearMe />
          <ListsRow />
        </>
      }
      renderRegion={(state) => (
        <RegionRow
          region={state}
          onPress={() => navigation.navigate('State', { state: state.stateCode })}
          testID={`state-row-${state.stateCode}`}
        />
      )}
      testID="browse-screen"
    />
  );
}

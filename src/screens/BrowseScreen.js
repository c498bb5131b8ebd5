import { useNavigation } from '@react-navigation/native';
import BrowseList from '../components/browse/BrowseList.js';
import RegionRow from '../components/browse/RegionRow.js';
import RegisterNotice from '../components/browse/RegisterNotice.js';
import NearMe from '../components/nearby/NearMe.js';
import { useStates } from '../hooks/browse/useRegions.js';
import { placeTotalOf } from '../domain/place/placeText.js';

export default function BrowseScreen() {
  const navigation = useNavigation();
  const states = useStates();
  return (
    <BrowseList
      isRoot
      title="Historic Places"
      subtitle={`${placeTotalOf(states)} on the National Register`}
      findLabel="Find a state or territory"
      items={states}
      keyOf={({ stateCode }) => stateCode}
      header={
        <>
          <RegisterNotice />
          <NearMe />
        </>
      }
      renderItem={({ item }) => (
        <RegionRow
          region={item}
          onPress={() => navigation.navigate('State', { state: item.stateCode })}
          testID={`state-row-${item.stateCode}`}
        />
      )}
      testID="browse-screen"
    />
  );
}

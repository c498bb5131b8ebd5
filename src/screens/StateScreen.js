import { useNavigation, useRoute } from '@react-navigation/native';
import BrowseList from '../components/browse/BrowseList.js';
import RegionRow from '../components/browse/RegionRow.js';
import ShowOnMapButton from '../components/browse/ShowOnMapButton.js';
import NotFound from '../components/common/NotFound.js';
import { STATE_NAMES } from '../data/states.js';
import { useTowns } from '../hooks/browse/useRegions.js';
import { placeTotalOf } from '../domain/place/placeText.js';

export default function StateScreen() {
  const navigation = useNavigation();
  const state = useRoute().params.state.toUpperCase();
  const towns = useTowns(state);
  if (!STATE_NAMES[state])
    return <NotFound title={`No state or territory has the code ${state}`} />;

  return (
    <BrowseList
      title={STATE_NAMES[state]}
      subtitle={placeTotalOf(towns)}
      actions={<ShowOnMapButton focus={{ state }} />}
      findLabel="Find a town"
      items={towns}
      keyOf={({ name }) => name}
      renderItem={({ item }) => (
        <RegionRow
          region={item}
          onPress={() => navigation.navigate('Town', { state, town: item.name })}
          testID={`town-row-${item.name}`}
        />
      )}
      testID="state-screen"
    />
  );
}
